import {required} from '../columns.js';

export const up = db =>
  db.schema
    .createTable('uploads')
    .addColumn('name', 'text', column => column.primaryKey())
    .addColumn('type', 'text', required)
    .addColumn('bytes', 'bytea', required)
    .execute();
