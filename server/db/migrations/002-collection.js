import {required, userTable} from '../columns.js';

// Ids come from clients, so they are unique only within an account.
const keyedTable = (db, name) =>
  userTable(db, name)
    .addColumn('id', 'text', required)
    .addPrimaryKeyConstraint(`${name}Key`, ['userId', 'id']);

const editableTable = (db, name) =>
  keyedTable(db, name)
    .addColumn('seq', 'bigint', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .addColumn('deletedAt', 'text')
    .addColumn('textId', 'text', required)
    .addColumn('textOrder', 'bigint', required);

export const up = async db => {
  await editableTable(db, 'decks')
    .addColumn('name', 'text', required)
    .addColumn('frontLang', 'text', required)
    .addColumn('backLang', 'text', required)
    .addColumn('typeAnswer', 'integer', required)
    .addColumn('sourceCommunityId', 'text')
    .addColumn('liveCards', 'integer', column => column.notNull().defaultTo(0))
    .execute();

  await editableTable(db, 'cards')
    .addColumn('deckId', 'text', required)
    .addColumn('front', 'text', required)
    .addColumn('frontKey', 'text', required)
    .addColumn('back', 'text', required)
    .addColumn('example', 'text')
    .addColumn('position', 'bigint', required)
    .addColumn('mergedInto', 'text')
    .addColumn('joins', 'text')
    .addColumn('lastEntryId', 'text')
    .addColumn('dueAt', 'text', required)
    .addColumn('intervalDays', 'double precision', required)
    .addColumn('ease', 'double precision', required)
    .addColumn('reps', 'integer', required)
    .addColumn('lapses', 'integer', required)
    .addColumn('state', 'text', required)
    .addColumn('scheduleId', 'text')
    .addColumn('scheduleOrder', 'double precision', required)
    .addColumn('clockShift', 'bigint', required)
    .execute();

  // Ratings, and with no rating, resets and spreads. The latest that stands gives the schedule.
  // A card's entries are chained from its `lastEntryId`: an index by card would have a page
  // rewritten for every review in a batch.
  await keyedTable(db, 'reviews')
    .addColumn('seq', 'bigint', required)
    .addColumn('cardId', 'text', required)
    .addColumn('previousId', 'text')
    .addColumn('rating', 'text')
    .addColumn('reviewedAt', 'text', required)
    .addColumn('prevInterval', 'double precision', required)
    .addColumn('newInterval', 'double precision', required)
    .addColumn('schedule', 'text')
    .addColumn('order', 'double precision', required)
    .addColumn('clockShift', 'bigint', required)
    .addColumn('undone', 'integer', required)
    .execute();

  // A receipt for each deck or card change, so that one sent twice is applied once.
  await keyedTable(db, 'edits')
    .addColumn('order', 'bigint', required)
    .addColumn('joinsSeen', 'integer', required)
    .execute();

  // The last change number of each saved batch. A device that knows one which is not here has
  // seen changes that were lost, as they are when a backup is restored.
  await userTable(db, 'marks')
    .addColumn('seq', 'bigint', required)
    .addPrimaryKeyConstraint('marksKey', ['userId', 'seq'])
    .execute();

  const index = (name, table, column) =>
    db.schema.createIndex(name).on(table).columns(['userId', column]).execute();
  await index('cardsBySeq', 'cards', 'seq');
  await index('cardsByFront', 'cards', 'frontKey');
  await index('reviewsBySeq', 'reviews', 'seq');
};
