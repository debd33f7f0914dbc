import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {EDITOR_LIMITS} from '#core/editor';
import {refusal, starterMedia, startWithEditor} from '../../testing/editor.js';

const {app, guest, editor} = await startWithEditor();

const upload = (type, bytes) => {
  const form = new FormData();
  form.append('file', new Blob([bytes], {type: 'image/png'}), 'file.png');
  return editor.post(`/editor/media?type=${type}`, form);
};

test('uploads are served to anyone, whole or in ranges', async () => {
  const {buffer: audio} = await starterMedia('.m4a');
  const {url} = (await upload('audio', audio)).body;
  assert.equal((await upload('audio', audio)).body.url, url);
  const whole = await guest.get(url);
  assert.equal(whole.headers['content-type'], 'audio/mp4');
  assert.deepEqual(whole.body, audio);

  const size = audio.length;
  for (const [range, first, last] of [
    ['0-1', 0, 1],
    ['10-', 10, size - 1],
    ['-5', size - 5, size - 1],
    ['3-99999999', 3, size - 1],
  ]) {
    const part = await guest.get(url, undefined, {range: `bytes=${range}`});
    assert.equal(part.status, 206);
    assert.equal(
      part.headers['content-range'],
      `bytes ${first}-${last}/${size}`,
    );
    assert.deepEqual(part.body, audio.subarray(first, last + 1));
  }
  const past = await guest.get(url, undefined, {range: `bytes=${size}-`});
  assert.equal(past.status, 416);
  assert.equal((await guest.get('/media/upload-none.png')).status, 404);
});

test('an upload is judged by its bytes and its size', async () => {
  const {buffer: picture} = await starterMedia('.png');
  assert.match((await upload('image', picture)).body.url, /\.png$/);
  for (const [type, bytes] of [
    ['audio', picture],
    ['image', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
    ['image', ''],
  ]) {
    assert.deepEqual(refusal(await upload(type, bytes)), [415, 'upload_type']);
  }
  const large = Buffer.alloc(EDITOR_LIMITS.mediaBytes + 1, picture);
  assert.deepEqual(refusal(await upload('image', large)), [
    413,
    'upload_large',
  ]);
  assert.equal((await editor.post('/editor/media?type=image', {})).status, 400);
});

test('a form that is cut short, garbled or holds other parts stores its whole file or nothing', () => {
  const stored = () => app.db.selectFrom('uploads').select('name').execute();
  const part = (disposition, content) =>
    `--edge\r\ncontent-disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`;
  const noise = fc.string({unit: 'binary-ascii'});
  return fc.assert(
    fc.asyncProperty(
      fc.record({
        audio: noise.map(rest => `ID3${rest}`),
        before: fc.oneof(
          {weight: 3, arbitrary: fc.constant('')},
          noise.map(words => `${words}\r\n`),
          noise.map(words => part('name="note"', words)),
        ),
        after: fc.constantFrom('', '', part('name="b"; filename="b"', 'ID3')),
        cut: fc.oneof(fc.constant(Infinity), fc.nat(120)),
        type: fc.constantFrom(
          ...Array(5).fill('multipart/form-data; boundary=edge'),
          'multipart/form-data',
          'audio/mpeg',
        ),
      }),
      async ({audio, before, after, cut, type}) => {
        const file = part('name="file"; filename="../a.mp3"', audio);
        const form = `${before}${file}${after}--edge--\r\n`.slice(0, cut);
        const known = await stored();
        const {status, body} = await editor.post(
          '/editor/media?type=audio',
          form,
          {'content-type': type},
        );
        if (status === 201) {
          assert.equal((await guest.get(body.url)).body.toString(), audio);
        } else {
          assert.ok([400, 415].includes(status), `${status}`);
          assert.deepEqual(await stored(), known);
        }
      },
    ),
    {seed: 8, numRuns: 200},
  );
});

test('any Range header gives the bytes that the reply names, or a 416', async () => {
  const audio = Buffer.from('ID3 and a few more bytes');
  const {url} = (await upload('audio', audio)).body;
  const end = fc.oneof(fc.nat(30), fc.constantFrom('', '9'.repeat(400), 'x'));
  await fc.assert(
    fc.asyncProperty(end, end, async (from, to) => {
      const range = `bytes=${from}-${to}`;
      const {status, headers, body} = await guest.get(url, undefined, {range});
      if (status !== 416) {
        const [first, last] = headers['content-range']?.match(/\d+/g) ?? [
          0, 99,
        ];
        assert.deepEqual(body, audio.subarray(first, Number(last) + 1));
      }
    }),
    {seed: 8},
  );
});
