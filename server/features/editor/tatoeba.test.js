import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {EDITOR_LIMITS} from '#core/editor';
import {refusal, startWithEditor} from '../../testing/editor.js';

const {editor, learner} = await startWithEditor();

const CREDIT = 'CC-BY 2.0 (France) Attribution: tatoeba.org #1 (a) & #2 (b)';

const send = (text, frenchFirst) =>
  editor.post('/editor/sentences/tatoeba', {text, frenchFirst});
const drafts = async (q = '') =>
  (await editor.get(`/editor/sentences?status=draft&q=${q}`)).body;

test('pairs come in once as drafts, and reach learners with their credit', async () => {
  const text = [
    `\ufeffThe cat sleeps.\tLe chat dort.\t${CREDIT}`,
    `The cat sleeps.\tLe chat dort.\t${CREDIT}`,
    '3\tI sing.\t4\tJe chante.',
    'No credit.\tSans source.',
    `${'a'.repeat(201)}\tLong.\t${CREDIT}`,
    '',
  ].join('\r\n');
  assert.deepEqual((await send(text)).body, {added: 2, known: 1, skipped: 2});

  const path = `/editor/sentences/${(await drafts('dort')).records[0].id}`;
  const {record, version} = (await editor.get(path)).body;
  const {body: analysis} = await editor.post('/editor/sentences/analysis', {
    fr: record.fr,
  });
  const publish = fields =>
    editor.put(path, {
      record: {...record, ...analysis, setId: 'home', ...fields},
      status: 'published',
      version,
    });
  assert.match((await publish({credit: ''})).body.message, /^credit/);
  assert.equal((await publish()).status, 200);

  assert.deepEqual((await send(text)).body, {added: 0, known: 3, skipped: 2});
  assert.equal((await send('4\tJe chante.\t3\tI sing.', true)).body.known, 1);
  const {sentences} = (await learner.get('/sentences')).body;
  assert.deepEqual(
    sentences
      .filter(one => one.credit)
      .map(one => [one.en, one.credit, one.tokens[2].lemma]),
    [['The cat sleeps.', CREDIT, 'dormir']],
  );
});

test('a file that a spreadsheet or an old Mac saved gives the same pairs', async () => {
  const rows = [
    ['"Stop," he said.', 'Arrête, dit-il.', CREDIT],
    ['Say "tea"', 'Dis "thé"', CREDIT],
  ];
  const file = (cellOf, lineEnd = '\n') =>
    rows.map(row => row.map(cellOf).join('\t')).join(lineEnd);
  assert.equal((await send(file(String))).body.added, 2);
  assert.equal((await drafts('stop')).records[0].en, '"Stop," he said.');
  for (const text of [
    file(cell => `"${cell.replaceAll('"', '""')}"`),
    file(cell => ` ${cell.normalize('NFD')} `),
    file(String, '\r'),
    file(String, '\ta note\n'),
    file(String, '\t\t\r\n\t\t\t\t\r\n\t'),
  ]) {
    assert.deepEqual((await send(text)).body, {added: 0, known: 2, skipped: 0});
  }
});

test('another encoding, another separator and too many lines are each refused', async () => {
  const text = `Go.\tVa !\t${CREDIT}\nSummer.\tL'été.\t${CREDIT}`;
  const {body} = await send(Buffer.from(text, 'latin1').toString());
  assert.equal(body.code, 'pairs_not_utf8');
  assert.match(body.message, /^Line 2 /);
  assert.deepEqual(refusal(await send(text.replaceAll('\t', ';'))), [
    400,
    'pairs_none',
  ]);
  assert.deepEqual(refusal(await send('a\n'.repeat(EDITOR_LIMITS.pairs + 1))), [
    413,
    'pairs_limit',
  ]);
  const huge = 'a'.repeat(2 * EDITOR_LIMITS.pairFileBytes);
  assert.deepEqual(refusal(await send(huge)), [413, 'too_large']);
});

test('any file adds exactly the drafts that it reports, each fit to save, or nothing', () => {
  const cell = fc.oneof(
    {weight: 6, arbitrary: fc.string({unit: 'grapheme', minLength: 1})},
    fc.constantFrom('', '"', '12', '9'.repeat(30), 'a'.repeat(201)),
    fc.constantFrom('\0', '\ud800', '\r', '\t'),
  );
  const credit = fc.constantFrom(CREDIT, CREDIT, CREDIT.repeat(9), '');
  const line = fc
    .oneof(fc.tuple(cell, cell, credit), fc.array(cell, {maxLength: 5}))
    .map(cells => cells.join('\t'));
  return fc.assert(
    fc.asyncProperty(fc.array(line, {maxLength: 6}), async lines => {
      const before = await drafts();
      const {status, body} = await send(lines.join('\n'));
      assert.ok(status === 200 || body.code.startsWith('pairs_'));
      const {total, records} = await drafts();
      assert.equal(total, before.total + (body.added ?? 0));
      for (const {id} of records.slice(0, body.added ?? 0)) {
        const {record} = (await editor.get(`/editor/sentences/${id}`)).body;
        const checked = await editor.post('/editor/sentences/check', {
          record: {...record, setId: 'home'},
          status: 'draft',
        });
        assert.deepEqual(checked.body.problems, []);
      }
    }),
    {seed: 8, numRuns: 150},
  );
});
