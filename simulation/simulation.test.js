import assert from 'node:assert/strict';
import {test} from 'node:test';
import {Replica} from '#core/sync';
import {Journal} from '../app/src/services/collection/Journal.js';
import {Snapshot} from '../app/src/services/collection/Snapshot.js';
import {Edits} from '../server/features/collection/edits.js';
import {Rows} from '../server/features/collection/queries.js';
import {startServer} from '../server/testing/server.js';
import {ACTS} from './acts.js';
import {simulate} from './simulate.js';

const {app} = await startServer();
const QUICK_SET = {first: 1, count: 40};

test('through every mishap, three devices end equal and each rating counts once', async () => {
  const counts = await simulate(app, QUICK_SET);
  const mishaps = [
    'lost request',
    'lost reply',
    'late request',
    'sign-in',
    'refused: storage',
    'kill',
    'interruption',
    'merge judged',
  ];
  assert.deepEqual(
    [...Object.keys(ACTS), ...mishaps].filter(name => !counts[name]),
    [],
  );
});

// Each fault wraps one method: [class, method, (call the real one, arguments) → result, symptom].
const FAULTS = {
  'the merge lets the last schedule to arrive win': [
    Rows,
    'where',
    async (real, ...args) =>
      (await real(...args)).map(row =>
        'scheduleOrder' in row ? {...row, scheduleOrder: 0} : row,
      ),
    /outdated schedule/,
  ],
  'the merge lets the last text to arrive win': [
    Edits,
    'apply',
    (real, row, ...rest) =>
      real(row && Object.assign(row, {textOrder: 0}), ...rest),
    /outdated text/,
  ],
  'the merge lets a late edit undo a deletion': [
    Edits,
    'apply',
    (real, row, ...rest) =>
      real(row && Object.assign(row, {deletedAt: null}), ...rest),
    /came back/,
  ],
  'the merge drops the meaning of a twin': [
    Edits,
    'takeIn',
    () => {},
    /meaning is lost/,
  ],
  'the device ignores a pulled card that it has already': [
    Replica,
    'rebase',
    function (real, pulled, pending) {
      const cards = pulled.cards.filter(
        card => !this.cards.get(card.id)?.scheduleId,
      );
      return real({...pulled, cards}, pending);
    },
    /differ/,
  ],
  'the journal confirms an entry that it could not write': [
    Journal,
    'write',
    (real, parts) => real(parts).catch(() => {}),
    /lost|refused|outdated/,
  ],
  'the journal drops entries that were never sent': [
    Journal,
    'drop',
    async function (real, ids) {
      return (
        ids.length > 0 &&
        this.storage.remove(await this.storage.keys('journal/'))
      );
    },
    /lost|refused|outdated/,
  ],
  'the journal takes half an entry for a whole one': [
    Journal,
    'read',
    async function (real) {
      for (const key of await this.storage.keys('journal/')) {
        const [, id, , count] = key.split('/');
        for (let index = 0; index < count; index += 1) {
          const part = `journal/${id}/00000${index}/${count}`;
          await this.storage.set(part, (await this.storage.get(part)) ?? '[]');
        }
      }
      return real();
    },
    /left a trace/,
  ],
  'the cursor is stored before the page': [
    Snapshot,
    'add',
    async function (real, page) {
      await this.writeState({...(await this.readState()), cursor: page.cursor});
      return real(page);
    },
    /differ/,
  ],
};

for (const [fault, [{prototype}, method, broken, symptom]] of Object.entries(
  FAULTS,
)) {
  test(`the quick set fails when ${fault}`, async context => {
    const real = prototype[method];
    context.mock.method(prototype, method, function (...args) {
      return broken.call(this, real.bind(this), ...args);
    });
    await assert.rejects(simulate(app, QUICK_SET), symptom);
  });
}
