import {LIMITS, cardText} from '../cards/rules.js';
import {scheduleOf} from '../cards/schedule.js';
import {deckLike} from '../import/index.js';
import {Refusal} from '../sync/actions.js';
import {frontKey} from '../text.js';
import {toIso} from '../time.js';
import {reviewsByCard} from './history.js';

const latest = times => times.reduce((a, b) => (b > a ? b : a), '');
const earlier = (a, b) => (a < b ? a : b);

/** A reset is not in the history, but leaves the card new and due from that moment. */
const resetTime = card =>
  card.state === 'new' && card.scheduleId ? card.dueAt : '';

/**
 * Adds what the collection lacks and changes nothing that is newer. Each record is dated when it
 * first happened, so it also loses to later work that this device has not pulled yet.
 */
class Restoration {
  constructor(backup, history, skew, {collection, now, newId}) {
    Object.assign(this, {backup, skew, collection, newId});
    this.now = toIso(now);
    this.savedAt = earlier(backup.createdAt, toIso(now.getTime() - skew));
    this.reviews = reviewsByCard(history);
    this.reviewOwners = new Map(history.map(({id, cardId}) => [id, cardId]));
    this.position = Math.max(now.getTime() * 1000, collection.lastPosition);
    this.revivedDecks = new Set();
    this.fronts = new Map();
    this.changes = [];
    this.schedules = [];
  }

  /** The server takes a wrong clock's error out of every time, and these are already right. */
  onDeviceClock(time) {
    return this.skew ? toIso(Math.max(0, Date.parse(time) + this.skew)) : time;
  }

  edit(type, fields, after) {
    this.changes.push({
      type,
      record: {...fields, updatedAt: this.now, changeId: this.newId(), after},
    });
  }

  create(type, fields, {textId}, time) {
    this.changes.push({
      type,
      record: {
        ...fields,
        updatedAt: this.onDeviceClock(time),
        changeId: textId,
      },
    });
  }

  /** () → for each saved deck, the id of the deck that takes its cards. */
  restoreDecks() {
    const {collection, backup} = this;
    const savedIds = new Set(backup.decks.map(deck => deck.id));
    let unclaimed = collection.decks().filter(deck => !savedIds.has(deck.id));
    return backup.decks.map(saved => {
      const {id, name, frontLang, backLang, typeAnswer, sourceCommunityId} =
        saved;
      const fields = {
        id,
        name,
        frontLang,
        backLang,
        typeAnswer,
        sourceCommunityId,
      };
      if (collection.deck(id)) {
        return id;
      }
      const twin = deckLike(unclaimed, saved);
      if (twin) {
        unclaimed = unclaimed.filter(deck => deck !== twin);
        return twin.id;
      }
      if (collection.allDecks.has(id)) {
        this.edit('deck', {...fields, restore: true}, null);
        this.revivedDecks.add(id);
      } else {
        this.create(
          'deck',
          fields,
          saved,
          earlier(saved.createdAt, this.savedAt),
        );
      }
      return id;
    });
  }

  /** (deckId) → Map of front key → card, with the cards restored so far. */
  frontsOf(deckId) {
    if (!this.fronts.has(deckId)) {
      const cards = [...(this.collection.byDeck.get(deckId)?.values() ?? [])];
      this.fronts.set(
        deckId,
        new Map(cards.map(card => [frontKey(card.front), card])),
      );
    }
    return this.fronts.get(deckId);
  }

  isOpen(deckId) {
    return this.collection.deck(deckId) || this.revivedDecks.has(deckId);
  }

  /** (saved card, deckId) → the card that stands for it: itself, its twin by front, or a new one. */
  restoreCard(saved, savedDeckId) {
    const {collection} = this;
    // A card that was merged into another lives on in the one that holds its reviews.
    const heirId = this.reviewOwners.get(saved.reviews[0]?.[0]);
    const own =
      collection.card(saved.id) ?? collection.allCards.get(heirId ?? saved.id);
    const staysPut = own && this.isOpen(own.deckId);
    if (staysPut && !own.deletedAt) {
      return own;
    }
    const deckId = staysPut ? own.deckId : savedDeckId;
    const fields = {id: (own ?? saved).id, deckId, ...cardText(own ?? saved)};
    const fronts = this.frontsOf(deckId);
    const key = frontKey(fields.front);
    if (fronts.has(key)) {
      return fronts.get(key);
    }
    if (own) {
      // Undoing a deletion moves nothing, so an edit first puts the card in a deck that exists.
      this.edit('card', fields, own.textId);
      this.edit('card', {...fields, restore: true}, null);
    } else {
      this.position += 1;
      const addedAt = saved.scheduleId
        ? this.savedAt
        : earlier(saved.dueAt, this.savedAt);
      this.create('card', {...fields, position: this.position}, saved, addedAt);
    }
    fronts.set(key, own ?? {id: saved.id, scheduleId: null});
    return fronts.get(key);
  }

  restoreProgress(saved, card) {
    const missing = saved.reviews.filter(([id]) => !this.reviewOwners.has(id));
    for (const [id, rating, reviewedAt, prevInterval, newInterval] of missing) {
      this.reviewOwners.set(id, card.id);
      this.changes.push({
        type: 'review',
        record: {
          id,
          cardId: card.id,
          rating,
          reviewedAt: this.onDeviceClock(reviewedAt),
          prevInterval,
          newInterval,
          schedule: null,
        },
      });
    }

    const lastAct = reviews =>
      earlier(
        latest([resetTime(saved), ...reviews.map(review => review[2])]),
        this.savedAt,
      );
    const ownLastAct = () =>
      latest([resetTime(card), this.reviews.get(card.id)?.at(-1).reviewedAt]);
    if (
      saved.scheduleId &&
      saved.scheduleId !== card.scheduleId &&
      (!card.scheduleId || lastAct(missing) > ownLastAct())
    ) {
      const record = {
        id: this.newId(),
        cardId: card.id,
        kind: 'restore',
        reviewedAt: this.onDeviceClock(lastAct(saved.reviews) || this.savedAt),
        after: card.scheduleId,
        schedule: {
          ...scheduleOf(saved),
          dueAt: this.onDeviceClock(saved.dueAt),
        },
      };
      this.schedules.push({type: 'reschedule', record});
    }
  }
}

/**
 * An action: (backup from `readBackup`, every review of the account, ms by which this device's
 * clock is ahead). Run again, it finds nothing to change.
 */
export const restoreBackup =
  (backup, history, skew = 0) =>
  context => {
    const restoration = new Restoration(backup, history, skew, context);
    const deckIds = restoration.restoreDecks();
    backup.decks.forEach((deck, index) => {
      for (const saved of deck.cards) {
        restoration.restoreProgress(
          saved,
          restoration.restoreCard(saved, deckIds[index]),
        );
      }
    });
    // Changes of one type travel in one batch only while they are next to each other.
    const changes = restoration.changes.concat(restoration.schedules);
    const {collection} = context;
    if (
      collection.cardCount() + restoredSize(collection, changes).cards >
      LIMITS.cardsPerAccount
    ) {
      throw new Refusal('card_limit');
    }
    return changes;
  };

/** (collection before a restore, its changes) → the {decks, cards, reviews, schedules} that it adds. */
export const restoredSize = (collection, changes) => {
  const idsOf = wanted =>
    new Set(
      changes.filter(({type}) => type === wanted).map(({record}) => record.id),
    );
  const decks = idsOf('deck');
  const cards = idsOf('card');
  decks.forEach(id =>
    collection.byDeck.get(id)?.forEach(card => cards.add(card.id)),
  );
  return {
    decks: decks.size,
    cards: cards.size,
    reviews: idsOf('review').size,
    schedules: idsOf('reschedule').size,
  };
};
