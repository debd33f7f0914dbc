import {Collection, toIso} from '@exam-prep/core';
import {Refusal, Replica, clockSkew, lostChanges} from '@exam-prep/core/sync';
import {inTurn} from '../inTurn.js';
import {Journal} from './Journal.js';
import {Snapshot} from './Snapshot.js';
import {toBatches} from './batches.js';
import {reviewFromRow, reviewToRow} from './rows.js';

const MAX_REFUSED = 100;

const changesOf = entries => entries.flatMap(entry => entry.changes);

/**
 * One account's collection on this device: stored, changed and synced. It is given all its I/O:
 * {storage, send(method, path, {body, query}), now() → Date, newId(), exclusive(work), onChange(stored)}.
 */
export class DeviceCollection {
  constructor(io) {
    this.io = io;
    this.journal = new Journal(io);
    this.snapshot = new Snapshot(io.storage);
    this.inTurn = inTurn();
    this.syncInTurn = inTurn();
    this.closed = false;
  }

  /** Reads everything from storage, again when another browser tab has changed it. */
  load() {
    return this.inTurn(() =>
      this.io.exclusive(async () => {
        const state = await this.snapshot.readState();
        const settled = new Set(state.settled);
        const entries = (await this.journal.read()).filter(
          entry => !settled.has(entry.id),
        );
        const records = await this.snapshot.readRecords();

        const collection = new Collection(this.io.now());
        const replica = new Replica(collection, state.skew);
        replica.rebase(records, []);
        const unsent = new Set(changesOf(entries));
        unsent.forEach(change => replica.apply(change));
        Object.assign(this, {
          state,
          entries,
          unsent,
          collection,
          replica,
          refusals: [],
          mark: state.mark,
        });
        this.io.onChange(false);
      }),
    );
  }

  /** (action) → its changes, once they are stored. Nothing shows before then. */
  commit(action) {
    return this.inTurn(async () => {
      const {now, newId, onChange} = this.io;
      const changes = action({collection: this.collection, now: now(), newId});
      if (changes.length > 0) {
        const entry = await this.journal.append(changes).catch(() => {
          throw new Refusal('storage');
        });
        this.entries.push(entry);
        for (const change of changes) {
          this.unsent.add(change);
          this.replica.apply(change);
        }
        onChange(true);
      }
      return changes;
    });
  }

  /** (cardId?) → every standing review, or one card's, unsent ones included, in no order. */
  history(cardId) {
    return this.io.exclusive(async () => {
      const reviews = await this.snapshot.readHistory(cardId);
      for (const {type, record} of changesOf(this.entries)) {
        if (record.undone) {
          reviews.delete(record.id);
        } else if (type === 'review' && !reviews.has(record.id)) {
          reviews.set(record.id, reviewFromRow(reviewToRow(record)));
        }
      }
      return [...reviews.values()].filter(
        review => !cardId || review.cardId === cardId,
      );
    });
  }

  /** Sends the journal, then pulls. An entry is dropped only once its effect has been pulled. */
  sync() {
    return this.syncInTurn(async () => {
      while (!this.closed) {
        const {replica} = this;
        const entries = [...this.entries];
        try {
          await this.push(entries);
          if (await this.pull(replica, entries)) {
            return;
          }
        } catch (error) {
          if (error.code !== 'restored') {
            throw error;
          }
          await this.recover();
        }
        if (!this.closed) {
          await this.load();
        }
      }
    });
  }

  async push(entries) {
    const {send, now, onChange} = this.io;
    const {unsent, refusals} = this;
    for (const {path, key, changes} of toBatches(
      changesOf(entries).filter(change => unsent.has(change)),
    )) {
      const records = changes.map(change => change.record);
      const {rejected, mark} = await send('POST', path, {
        body: {sentAt: toIso(now()), mark: this.mark, [key]: records},
      });
      for (const {id, code} of rejected) {
        refusals.push({code, record: records.find(record => record.id === id)});
      }
      this.mark = mark;
      changes.forEach(change => unsent.delete(change));
      onChange(false);
    }
  }

  /** Gives false when the stored copy moved on meanwhile, as another tab can make it. */
  async pull(replica, sent) {
    const {send, now, exclusive} = this.io;
    for (;;) {
      const askedAt = now().getTime();
      const page = await send('GET', '/changes', {
        query: {since: this.state.cursor, mark: this.mark},
      });
      const serverNow = Date.parse(page.now);
      const skew = clockSkew(
        Math.min(Math.max(serverNow, askedAt), now().getTime()),
        serverNow,
      );
      const kept = await exclusive(() => this.keep(replica, page, skew, sent));
      if (!kept || !page.more) {
        return kept;
      }
    }
  }

  async keep(replica, page, measuredSkew, sent) {
    const stored = await this.snapshot.readState();
    if (
      this.closed ||
      replica !== this.replica ||
      stored.cursor !== this.state.cursor
    ) {
      return false;
    }
    const settled = page.more ? [] : sent;
    const skew =
      !page.more && clockSkew(measuredSkew, stored.skew)
        ? measuredSkew
        : stored.skew;
    if (
      page.cursor === stored.cursor &&
      settled.length === 0 &&
      skew === replica.skew
    ) {
      return true;
    }
    await this.journal.drop(stored.settled);
    const records = await this.snapshot.add(page);
    const state = {
      ...stored,
      cursor: page.cursor,
      mark: page.mark,
      skew,
      settled: settled.map(entry => entry.id),
      refused: page.more
        ? stored.refused
        : [...stored.refused, ...this.refusals].slice(-MAX_REFUSED),
    };
    await this.snapshot.writeState(state);

    // Whatever a page holds has the sent changes in it already.
    const later = this.entries.slice(sent.length);
    Object.assign(
      this,
      {state, mark: page.mark},
      !page.more && {entries: later, refusals: []},
    );
    replica.rebase(
      {...records, settled: changesOf(settled), skew},
      changesOf(later),
    );
    this.io.onChange(true);
    await this.journal.drop(state.settled);
    await this.snapshot.compact(replica.cards);
    return true;
  }

  /** Gives a server that was restored from a backup all that it has lost and this device has. */
  async recover() {
    const {send, now, newId, exclusive} = this.io;
    await this.load();
    const {replica, state} = this;
    const reviews = await exclusive(() => this.snapshot.readHistory());
    const reply = await send('GET', '/recovery', {query: {mark: state.mark}});
    const skew = now().getTime() - Date.parse(reply.now);
    for (const {path, key, changes} of toBatches(
      lostChanges(replica, reviews, reply.lostSince, newId),
    )) {
      await send('POST', path, {
        body: {
          // These times are the server's own, so they must not be corrected.
          sentAt: toIso(now().getTime() - skew),
          [key]: changes.map(change => change.record),
        },
      });
    }
    await exclusive(() => !this.closed && this.snapshot.startOver());
  }

  /** Forgets the list of changes that the server refused. */
  dismissRefused() {
    return this.io.exclusive(async () => {
      await this.snapshot.writeState({
        ...(await this.snapshot.readState()),
        refused: [],
      });
      this.state = {...this.state, refused: []};
      this.io.onChange(true);
    });
  }

  /** Stops syncing. With `erase`, also removes all that the account stored here. */
  close(erase) {
    this.closed = true;
    const {storage, exclusive} = this.io;
    return this.inTurn(() =>
      exclusive(async () => {
        if (erase) {
          // The cursor goes first: stopped half-way, the next sign-in downloads everything again.
          await storage.remove(['state']);
          await storage.remove(await storage.keys(''));
        }
      }),
    );
  }
}
