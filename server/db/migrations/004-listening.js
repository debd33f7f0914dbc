import {required, userTable} from '../columns.js';

export const up = db =>
  userTable(db, 'shadowSessions')
    .addColumn('deckId', 'text', required)
    .addColumn('mode', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('cardIndex', 'integer', required)
    .addColumn('cardId', 'text')
    .addColumn('cardPosition', 'bigint')
    .addColumn('repeats', 'integer', required)
    .addColumn('gapSec', 'double precision', required)
    .addColumn('speed', 'double precision', required)
    .addColumn('updatedAt', 'text', required)
    .addPrimaryKeyConstraint('shadowSessionsKey', ['userId', 'deckId', 'mode'])
    .execute();
