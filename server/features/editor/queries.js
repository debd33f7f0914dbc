import {upsertRows} from '../../db/upsert.js';

const ofKind = (db, kind) => db.selectFrom('content').where('kind', '=', kind);

const withRecord = ({data, ...row}) => ({...row, record: JSON.parse(data)});

const COLUMNS = ['id', 'data', 'status', 'version', 'starterHash', 'updatedAt'];

export const findRow = async (db, kind, id) => {
  const row = await ofKind(db, kind)
    .select(COLUMNS)
    .where('id', '=', id)
    .executeTakeFirst();
  return row && withRecord(row);
};

export const allRows = async (db, kind) =>
  (await ofKind(db, kind).select(COLUMNS).execute()).map(withRecord);

export const idsOf = async (db, kind) =>
  (await ofKind(db, kind).select('id').execute()).map(row => row.id);

export const recordsOf = async (db, kind, status) => {
  const rows = await ofKind(db, kind)
    .select('data')
    .where('status', '=', status)
    .execute();
  return rows.map(row => JSON.parse(row.data));
};

export const revisionOf = async (db, kind) => {
  const {revision} = await db
    .selectFrom('contentRevisions')
    .select('revision')
    .where('kind', '=', kind)
    .executeTakeFirstOrThrow();
  return revision;
};

/** Stores [{record, status, version}] as editors' work, which starter upgrades leave alone. */
export const storeRows = (db, kind, rows) => {
  const updatedAt = new Date().toISOString();
  return upsertRows(
    db,
    'content',
    ['kind', 'id'],
    rows.map(({record, status, version}) => ({
      kind,
      id: record.id,
      data: JSON.stringify(record),
      status,
      version,
      starterHash: null,
      updatedAt,
    })),
  );
};

export const storeUpload = (db, upload) =>
  db
    .insertInto('uploads')
    .values(upload)
    .onConflict(conflict => conflict.doNothing())
    .execute();

export const findUpload = (db, name) =>
  db
    .selectFrom('uploads')
    .selectAll()
    .where('name', '=', name)
    .executeTakeFirst();
