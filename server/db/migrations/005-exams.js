import {required, userTable} from '../columns.js';

export const up = async db => {
  await userTable(db, 'attempts')
    .addColumn('id', 'text', required)
    .addColumn('exam', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('skill', 'text')
    .addColumn('part', 'integer')
    .addColumn('learningMode', 'integer', required)
    .addColumn('state', 'text', required)
    .addColumn('startedAt', 'text', required)
    .addColumn('submittedAt', 'text')
    .addColumn('results', 'text', required)
    .addColumn('answers', 'text', required)
    .addColumn('lostRecordings', 'text', required)
    .addPrimaryKeyConstraint('attemptsKey', ['userId', 'id'])
    .execute();
  await db.schema
    .createIndex('attemptsByTime')
    .on('attempts')
    .columns(['userId', 'exam', 'submittedAt'])
    .execute();

  // An attempt's own copy of its sets. Apart, since SQLite writes a whole row again at each change.
  await userTable(db, 'attemptPapers')
    .addColumn('id', 'text', required)
    .addColumn('sets', 'text', required)
    .addPrimaryKeyConstraint('attemptPapersKey', ['userId', 'id'])
    .execute();

  await userTable(db, 'seenExamSets')
    .addColumn('setId', 'text', required)
    .addColumn('seenAt', 'text', required)
    .addPrimaryKeyConstraint('seenExamSetsKey', ['userId', 'setId'])
    .execute();

  const taskTable = name =>
    userTable(db, name)
      .addColumn('attemptId', 'text', required)
      .addColumn('itemId', 'text', required)
      .addPrimaryKeyConstraint(`${name}Key`, ['userId', 'attemptId', 'itemId']);

  await taskTable('answerRecordings')
    .addColumn('type', 'text', required)
    // SQLite keeps bytes as they are under any type name.
    .addColumn('audio', 'bytea', required)
    .execute();

  await taskTable('aiFeedback')
    .addColumn('id', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('band', 'integer')
    .addColumn('details', 'text', required)
    // While pending: the month whose unit it holds, and when it is given up for lost.
    .addColumn('month', 'text')
    .addColumn('expiresAt', 'text')
    .execute();
  await db.schema
    .createIndex('aiFeedbackByExpiry')
    .on('aiFeedback')
    .column('expiresAt')
    .execute();
};
