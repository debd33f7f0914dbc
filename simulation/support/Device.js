import {randomUUID} from 'node:crypto';
import {DeviceCollection} from '../../app/src/services/collection/DeviceCollection.js';
import {scopedStorage} from '../../app/src/services/scopedStorage.js';
import {Disk, Killed} from './Disk.js';

const requestError = (code, status) =>
  Object.assign(new Error(code), {code, status});

export const offline = () => requestError('offline');

/** Networks, as `Device.network` takes them. */
export const reliable = deliver => deliver();
export const losingRequests = () => Promise.reject(offline());
export const losingReplies = deliver => deliver().then(losingRequests);

const urlOf = (path, query = {}) =>
  `${path}?${new URLSearchParams(Object.entries(query).filter(([, value]) => value !== null))}`;

/** The app's real collection on a disk, a clock and a network that the test controls. */
export class Device {
  /** `server(method, url, body, token)` gives {status, body}. */
  constructor(server, deviceKey, {disk = new Disk(), newId = randomUUID} = {}) {
    Object.assign(this, {server, deviceKey, disk, newId});
    this.clockError = 0;
    /** (deliver() → reply, {method, path, body}) → reply */
    this.network = reliable;
  }

  async signIn() {
    const {deviceKey} = this;
    const {body} = await this.server('POST', '/auth/signup', {deviceKey});
    this.token = body.token;
    this.userId = body.user.id;
    return this.start();
  }

  /** Kills the app, if it runs, and opens it again from the disk. */
  async start() {
    const app = {alive: true};
    Object.assign(this.app ?? {}, {alive: false});
    this.app = app;
    this.store = new DeviceCollection({
      storage: scopedStorage(this.disk.openFor(app), `account/${this.userId}/`),
      send: (...request) => this.send(app, ...request),
      now: () => new Date(Date.now() + this.clockError),
      newId: this.newId,
      exclusive: this.disk.exclusive,
      onChange: () => {},
    });
    await this.store.load();
    return this;
  }

  async send(app, method, path, {body, query}) {
    if (!app.alive) {
      throw new Killed();
    }
    const {token} = this;
    const reply = await this.network(
      () => this.server(method, urlOf(path, query), body, token),
      {method, path, body},
    );
    if (reply.status !== 200) {
      throw requestError(reply.body.code, reply.status);
    }
    return reply.body;
  }

  expireToken() {
    return this.server('POST', '/auth/logout', undefined, this.token);
  }

  get collection() {
    return this.store.collection;
  }

  commit(action) {
    return this.store.commit(action);
  }

  sync() {
    return this.store.sync();
  }

  /** () → all that the learner can see, in a form that compares. */
  async view() {
    const sorted = records =>
      records.toSorted((a, b) => (a.id < b.id ? -1 : 1));
    return {
      decks: sorted(this.collection.decks()),
      cards: sorted(this.collection.cards()),
      reviews: sorted(await this.store.history()),
    };
  }
}
