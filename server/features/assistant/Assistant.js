import {randomUUID} from 'node:crypto';
import {exclusively} from '../../db/ownRows.js';
import {ApiError, notFound} from '../../errors.js';
import {Batch} from '../collection/Batch.js';
import {addDeck} from './addDeck.js';
import {findTurn, openTurn, storeReply} from './queries.js';
import {respond} from './respond.js';

/** Gives each message one reply, however often and however many at once it is sent. */
export class Assistant {
  constructor(app) {
    this.app = app;
    this.underWay = new Map();
  }

  /** (user, {id?, text, skill?, lang?, level?}) → the turn, with its reply. */
  send(user, {id = randomUUID(), ...fields}) {
    const name = `${user.id} ${id}`;
    if (!this.underWay.has(name)) {
      this.underWay.set(
        name,
        this.answer(user, id, fields).finally(() => this.underWay.delete(name)),
      );
    }
    return this.underWay.get(name);
  }

  async answer(user, id, fields) {
    const key = {userId: user.id, id};
    const turn = await openTurn(this.app.db, key, fields);
    return turn.reply
      ? turn
      : this.close(key, await respond(this.app, user, turn));
  }

  /** Stores the reply and its deck together, unless another process has replied meanwhile. */
  async close(key, {deck, ...draft}) {
    const createdAt = new Date().toISOString();
    let turn;
    await Batch.run(this.app.db, key.userId, createdAt, async batch => {
      turn = await findTurn(batch.rows.db, key);
      if (!turn) {
        throw notFound();
      }
      if (!turn.reply) {
        turn.reply = {
          id: randomUUID(),
          createdAt,
          actions: deck ? [await addDeck(batch, deck, createdAt)] : [],
          ...draft,
        };
        await storeReply(batch.rows.db, key, turn.reply);
      }
    });
    return turn;
  }

  /** Marks one question of a quiz, and gives the turn. Only the first answer counts. */
  mark(key, {question: index, choice}) {
    return exclusively(this.app.db, key.userId, async trx => {
      const turn = await findTurn(trx, key);
      const question = turn?.reply?.result.questions?.[index];
      if (!question) {
        throw notFound();
      }
      if (choice >= question.options.length) {
        throw new ApiError(400, 'invalid', 'The question has no such option.');
      }
      question.chosen ??= choice;
      await storeReply(trx, key, turn.reply);
      return turn;
    });
  }
}
