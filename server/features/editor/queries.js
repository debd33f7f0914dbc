import {runsOf} from '../../db/compiled.js';
import {upsertRows} from '../../db/upsert.js';

const IDS_PER_QUERY = 1024;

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

export const readRows = async (db, kind, ids) => {
  const rows = [];
  for (const run of runsOf(ids, IDS_PER_QUERY)) {
    const query = ofKind(db, kind).select(COLUMNS).where('id', 'in', run);
    rows.push(...(await query.execute()).map(withRecord));
  }
  return rows;
};

/** → Map of id → version, for every record of the kind. */
export const readVersions = async (db, kind) => {
  const rows = await ofKind(db, kind).select(['id', 'version']).execute();
  return new Map(rows.map(({id, version}) => [id, version]));
};

/** The published records that have those values. LIKE only spares parsing the rest. */
export const publishedWith = async (db, kind, values) => {
  const pairs = Object.entries(values);
  const mentions = ([name, value]) => `%"${name}":${JSON.stringify(value)}%`;
  const rows = await ofKind(db, kind)
    .select('data')
    .where('status', '=', 'published')
    .where(eb => eb.and(pairs.map(pair => eb('data', 'like', mentions(pair)))))
    .execute();
  return rows
    .map(row => JSON.parse(row.data))
    .filter(record => pairs.every(([name, value]) => record[name] === value));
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
