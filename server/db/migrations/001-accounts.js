import {required, userTable} from '../columns.js';

export const up = async db => {
  await db.schema
    .createTable('users')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('email', 'text', column => column.unique())
    .addColumn('passwordHash', 'text')
    .addColumn('deviceKeyHash', 'text', column => column.unique())
    .addColumn('staff', 'integer', column => column.notNull().defaultTo(0))
    .addColumn('examTarget', 'text', required)
    .addColumn('uiLang', 'text', required)
    .addColumn('nativeLang', 'text', required)
    .addColumn('textScale', 'double precision', required)
    .addColumn('aiConsentAt', 'text')
    .addColumn('reminderTime', 'text')
    .addColumn('pushToken', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('seq', 'bigint', column => column.notNull().defaultTo(0))
    .execute();

  await userTable(db, 'sessions')
    .addColumn('tokenHash', 'text', column => column.primaryKey())
    .addColumn('createdAt', 'text', required)
    .execute();
  await db.schema
    .createIndex('sessionsByUser')
    .on('sessions')
    .column('userId')
    .execute();

  await userTable(db, 'aiQuotas')
    .addColumn('month', 'text', required)
    .addColumn('used', 'integer', required)
    .addPrimaryKeyConstraint('aiQuotasKey', ['userId', 'month'])
    .execute();
};
