import {required, userTable} from '../columns.js';

// A turn is a learner's message and, once there is one, its reply: so a message has one reply at most.
export const up = async db => {
  await userTable(db, 'chatTurns')
    .addColumn('id', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('asked', 'text', required)
    .addColumn('reply', 'text')
    .addPrimaryKeyConstraint('chatTurnsKey', ['userId', 'id'])
    .execute();
  await db.schema
    .createIndex('chatTurnsInOrder')
    .on('chatTurns')
    .columns(['userId', 'position'])
    .execute();
};
