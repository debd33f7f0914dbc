import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startServer} from '../testing/server.js';
import {ContentStore} from './ContentStore.js';

const starting = texts => ({
  name: 'note',
  starter: () => Object.entries(texts).map(([id, text]) => ({id, text})),
});

const edit = (db, record, status = 'published') =>
  new ContentStore(db).change('note', trx =>
    trx
      .updateTable('content')
      .set({
        data: JSON.stringify(record),
        status,
        version: 2,
        starterHash: null,
      })
      .where('id', '=', record.id)
      .execute(),
  );

test("an upgrade brings new starter content and leaves editors' records alone", async () => {
  const {app} = await startServer();
  await app.content.register(
    starting({edited: 'old', improved: 'old', withdrawn: 'old'}),
  );
  await edit(app.db, {id: 'edited', text: 'by an editor'});
  assert.equal((await app.content.published('note')).length, 3);

  await new ContentStore(app.db).register(
    starting({added: 'new', edited: 'new', improved: 'new'}),
  );
  assert.deepEqual(await app.content.published('note'), [
    {id: 'added', text: 'new'},
    {id: 'edited', text: 'by an editor'},
    {id: 'improved', text: 'new'},
  ]);
});

test("another process's edits are seen, and the other records are not read again", async () => {
  const {app} = await startServer();
  await app.content.register(starting({a: 'old', b: 'old', c: 'old'}));
  const before = await app.content.published('note');
  assert.equal(await app.content.published('note'), before);

  await edit(app.db, {id: 'a', text: 'new'});
  await edit(app.db, {id: 'b', text: 'old'}, 'archived');
  const after = await app.content.published('note');
  assert.deepEqual(after, [
    {id: 'a', text: 'new'},
    {id: 'c', text: 'old'},
  ]);
  assert.equal(after[1], before[2]);
});
