import {required} from '../columns.js';

export const up = async db => {
  await db.schema
    .createTable('content')
    .addColumn('kind', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('data', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('version', 'integer', required)
    // Null once an editor has saved the record, which takes it out of starter upgrades.
    .addColumn('starterHash', 'text')
    .addColumn('updatedAt', 'text', required)
    .addPrimaryKeyConstraint('contentKey', ['kind', 'id'])
    .execute();

  // Finds what has changed in a large bank without reading its records.
  await db.schema
    .createIndex('contentVersions')
    .on('content')
    .columns(['kind', 'status', 'id', 'version', 'updatedAt'])
    .execute();

  await db.schema
    .createTable('contentRevisions')
    .addColumn('kind', 'text', column => column.primaryKey())
    .addColumn('revision', 'integer', required)
    .execute();
};
