import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {DAY_MS, MINUTE_MS} from '#core';
import {Refusal, actions} from '#core/sync';
import {ACTS, ACT_WEIGHTS, UNDOABLE} from './acts.js';
import {Ledger} from './Ledger.js';
import {
  Device,
  losingReplies,
  losingRequests,
  offline,
  reliable,
} from './support/Device.js';
import {Dice} from './support/Dice.js';
import {Disk} from './support/Disk.js';

const STEPS = 70;
const YEAR_MS = 365 * DAY_MS;
const CLOCK_ERRORS = [
  0,
  0,
  3000,
  -3000,
  10 * MINUTE_MS,
  -10 * MINUTE_MS,
  YEAR_MS,
  -YEAR_MS,
];
const PAUSES = [20_000, 20_000, MINUTE_MS, 30 * MINUTE_MS, DAY_MS];

/** One learner's three devices, through a run of work and mishaps that the seed decides. */
export class History {
  /** `time` is from `holdTime`; `counts` gathers how often each thing happened. */
  constructor(server, time, seed, counts) {
    Object.assign(this, {server, time, counts});
    this.dice = new Dice(seed);
    // With clocks that are wrong but steady, the server can tell when each act truly happened.
    this.steady = this.dice.chance(50);
    this.ledger = new Ledger();
    this.deviceKey = randomUUID();
    this.delayed = [];
    this.names = 0;
    this.busy = false;
  }

  count(name) {
    this.counts[name] = (this.counts[name] ?? 0) + 1;
  }

  async newDevice() {
    const {dice} = this;
    const device = new Device(this.server, this.deviceKey, {
      disk: new Disk({}, keys => dice.shuffle(keys)),
      newId: () => dice.uuid(),
    });
    device.undoable = [];
    return device.signIn();
  }

  async act(device, name = this.dice.weighted(ACT_WEIGHTS)) {
    const {dice} = this;
    this.time.advance(dice.pick(PAUSES));
    const unique = stem => `${stem}${(this.names += 1)}`;
    const action = ACTS[name](
      {dice, unique, undoable: device.undoable},
      device.collection,
    );
    try {
      const changes = action ? await device.commit(action) : [];
      this.ledger.note(changes, device.clockError);
      if (changes.length > 0) {
        this.count(name);
        UNDOABLE.includes(name) && device.undoable.push(changes);
      }
    } catch (error) {
      // The learner was told, or the app died first: the ledger expects no trace of the act.
      if (!(
        error instanceof Refusal &&
        ['storage', 'duplicate'].includes(error.code)
      )) {
        throw error;
      }
      this.count(`refused: ${error.code}`);
    }
  }

  /** Now and then, lets something else happen in the middle of a sync. */
  async interrupt(work) {
    if (!this.busy && this.dice.chance(12)) {
      this.busy = true;
      this.count('interruption');
      await work();
      this.busy = false;
    }
  }

  networkOf(device) {
    const {dice} = this;
    const meanwhile = () =>
      this.interrupt(() => {
        const other = dice.pick(this.devices);
        return other === device ? this.act(device) : this.step(other);
      });
    return async deliver => {
      const fate = dice.weighted({
        delivered: 20,
        'lost request': 1,
        'lost reply': 2,
        'late request': this.steady ? 0 : 1,
      });
      this.count(fate);
      if (fate === 'late request') {
        this.delayed.push(deliver);
        throw offline();
      }
      if (fate !== 'delivered') {
        return (fate === 'lost reply' ? losingReplies : losingRequests)(
          deliver,
        );
      }
      // Time on the way there would pass for a slow clock.
      await (this.steady || meanwhile());
      const reply = await deliver();
      await meanwhile();
      return reply;
    };
  }

  async sync(device) {
    try {
      await device.sync();
      this.count('sync');
    } catch (error) {
      if (error.status === 401 && device.app.alive) {
        this.count('sign-in');
        await device.store.close(false);
        await this.restart(device, 'signIn');
      } else if (
        device.app.alive &&
        error.code !== 'offline' &&
        device.disk.room >= 0
      ) {
        throw error;
      }
    }
  }

  /** Opening the app may write too, so it can be killed there as well. */
  async restart(device, how = 'start') {
    device.undoable = [];
    try {
      await device[how]();
    } catch (error) {
      if (device.app.alive) {
        throw error;
      }
    }
  }

  async step(device) {
    const {dice} = this;
    const {disk} = device;
    const steps = {
      act: () => this.act(device),
      sync: () => this.sync(device),
      restart: () => this.restart(device),
      lightFuse: () => (disk.fuse = dice.below(7)),
      killInImport: () => {
        disk.fuse = 1;
        return this.act(device, 'import');
      },
      fillDisk: () => (disk.room = dice.below(4)),
      expireToken: () => device.expireToken(),
      changeClock: () => (device.clockError = dice.pick(CLOCK_ERRORS)),
      deliverLate: () => this.delayed.shift()?.(),
    };
    if (disk.room < 0 && dice.chance(50)) {
      disk.room = Infinity;
    }
    await steps[
      dice.weighted({
        act: 110,
        sync: 50,
        restart: 4,
        lightFuse: 12,
        killInImport: 1,
        fillDisk: 4,
        expireToken: 3,
        changeClock: this.steady ? 0 : 8,
        deliverLate: 6,
      })
    ]();
    while (!device.app.alive) {
      this.count('kill');
      await this.restart(device);
    }
  }

  async begin() {
    const {dice} = this;
    this.devices = [];
    for (let index = 0; index < 3; index += 1) {
      this.devices.push(await this.newDevice());
    }
    const [first] = this.devices;
    const cards = ['un', 'deux'].map(front => ({front, back: `${front}!`}));
    this.ledger.note(
      await first.commit(
        actions.addDeck(
          {name: 'Start', frontLang: 'fr', backLang: 'en'},
          cards,
        ),
      ),
      0,
    );
    for (const device of this.devices) {
      device.clockError = device === first ? 0 : dice.pick(CLOCK_ERRORS);
      await device.sync();
      device.network = this.networkOf(device);
      device.disk.beforeSet = key =>
        !key.includes('/journal/') &&
        this.interrupt(() => this.act(device, 'rate'));
    }
  }

  /** Ends the mishaps and lets every device catch up; the clocks are put right last. */
  async settle() {
    this.busy = true;
    for (const device of this.devices) {
      device.network = reliable;
      Object.assign(device.disk, {room: Infinity, fuse: Infinity});
      await this.sync(device);
      await device.sync();
    }
    for (const deliver of this.delayed) {
      await deliver();
    }
    for (const device of this.devices) {
      device.clockError = 0;
      await device.sync();
    }
  }

  async check() {
    const newcomer = await this.newDevice();
    await newcomer.sync();
    const view = await newcomer.view();
    for (const device of this.devices) {
      assert.deepEqual(await device.view(), view, 'The devices differ');
      await device.start();
      assert.deepEqual(
        await device.view(),
        view,
        'A device differs once reopened',
      );
      assert.deepEqual(device.store.state.refused, [], 'A change was refused');
      assert.equal(device.store.unsent.size, 0, 'A change is unsent');
    }
    this.ledger.judge(view, this.steady, name => this.count(name));
    await this.server('DELETE', '/account', undefined, newcomer.token);
  }

  async run() {
    await this.begin();
    for (let step = 0; step < STEPS; step += 1) {
      await this.step(this.dice.pick(this.devices));
    }
    await this.settle();
    await this.check();
  }
}
