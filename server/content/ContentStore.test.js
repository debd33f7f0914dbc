import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startServer} from '../testing/server.js';
import {ContentStore} from './ContentStore.js';

test("an upgrade brings new starter content and leaves editors' records alone", async () => {
  const {app} = await startServer();
  const starting = texts => ({
    name: 'note',
    starter: () => Object.entries(texts).map(([id, text]) => ({id, text})),
  });
  await app.content.register(
    starting({edited: 'old', improved: 'old', withdrawn: 'old'}),
  );
  await app.content.change('note', trx =>
    trx
      .updateTable('content')
      .set({data: '{"id":"edited","text":"by an editor"}', starterHash: null})
      .where('id', '=', 'edited')
      .execute(),
  );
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
