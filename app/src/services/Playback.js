import {
  START_OF_DECK,
  bookmarkAt,
  findBookmark,
  nextPlace,
  readingTime,
  startOfCard,
} from '@exam-prep/core/listening';
import {createStore} from 'zustand/vanilla';
import {speak, stopSpeaking} from './speech';
import {sleep} from './timer';

const placeOf = (cards, {repeats, gapSec, speed, ...bookmark}) => ({
  ...startOfCard(Math.max(0, findBookmark(cards, bookmark))),
  settings: {repeats, gapSec, speed},
});

/**
 * Reads a deck aloud. `store` holds {deck, cards, index, repeat, step, settings, silent: languages
 * with no voice, status: 'ready' | 'playing' | 'paused' | 'dropped' | 'finished'}.
 */
export class Playback {
  /** (deck, its cards in order, ShadowSession, {save(fields of the session), isOnline()}) */
  constructor(deck, cards, session, io) {
    this.io = io;
    this.heard = new Set();
    this.store = createStore(() => ({
      deck,
      cards,
      status: 'ready',
      silent: [],
      ...placeOf(cards, session),
    }));
  }

  get state() {
    return this.store.getState();
  }

  /** (ShadowSession) takes up another device's place, unless this run has begun. */
  adopt(session) {
    if (this.state.status === 'ready') {
      this.store.setState(placeOf(this.state.cards, session));
    }
  }

  /** (deck, cards) follows an edit or a sync, staying on the same card. */
  follow(deck, cards) {
    const before = this.state;
    const bookmark = bookmarkAt(before.cards, before.index);
    const index = findBookmark(cards, bookmark);
    if (cards[index]?.id === bookmark.cardId) {
      this.store.setState({deck, cards, index});
    } else if (index < 0 && before.status === 'playing') {
      this.go({deck, cards, index: cards.length - 1, status: 'finished'});
    } else {
      this.go({deck, cards, ...startOfCard(Math.max(0, index))});
    }
  }

  play() {
    const {status} = this.state;
    if (status === 'playing') {
      return;
    }
    // Asked to go on with no connection, it does so without the voice that needed one.
    if (!this.io.isOnline()) {
      this.heard.clear();
    }
    const place = status === 'finished' ? startOfCard(0) : {step: 'word'};
    this.go({...place, status: 'playing'});
    this.save();
  }

  pause() {
    if (['playing', 'dropped'].includes(this.state.status)) {
      this.go({status: 'paused'});
    }
  }

  toggle() {
    return this.state.status === 'playing' ? this.pause() : this.play();
  }

  /** (index) */
  jumpTo(index) {
    const status = this.state.status === 'playing' ? 'playing' : 'paused';
    this.go({...startOfCard(index), status});
    this.save();
  }

  /** ({repeats} | {gapSec} | {speed}) acts on the word or gap that is under way. */
  change(fields) {
    const {settings, step} = this.state;
    const update = {settings: {...settings, ...fields}};
    if ((step === 'gap' ? 'gapSec' : 'speed') in fields) {
      this.go(update);
    } else {
      this.store.setState(update);
    }
    this.save();
  }

  save() {
    const {cards, index, settings, status} = this.state;
    this.io.save({
      ...(status === 'finished' ? START_OF_DECK : bookmarkAt(cards, index)),
      ...settings,
    });
  }

  /** Drops the step under way, changes the state and, if playing, performs the step it names. */
  async go(update) {
    const turn = {};
    const wasPlaying = this.state.status === 'playing';
    this.turn = turn;
    this.store.setState(update);
    if (this.state.status !== 'playing') {
      return wasPlaying && stopSpeaking();
    }
    const isCurrent = () => this.turn === turn;
    const {step, settings} = this.state;
    await (step === 'gap'
      ? sleep(Math.max(0, this.gapStart + settings.gapSec * 1000 - Date.now()))
      : this.read(isCurrent));
    return isCurrent() && this.advance();
  }

  async read(isCurrent) {
    const {deck, cards, index, step, settings, silent} = this.state;
    const [text, lang] =
      step === 'word'
        ? [cards[index].front, deck.frontLang]
        : [cards[index].back, deck.backLang];
    const outcome = await speak(text, lang, {rate: settings.speed});
    if (!isCurrent()) {
      return;
    }
    const others = silent.filter(code => code !== lang);
    if (outcome === 'stopped') {
      this.pause();
    } else if (outcome === 'done') {
      this.heard.add(lang);
      this.store.setState({silent: others});
    } else if (this.heard.has(lang) && !this.io.isOnline()) {
      // Some voices speak through the network.
      this.go({status: 'dropped'});
    } else {
      this.store.setState({silent: [...others, lang].sort()});
      await sleep(readingTime(text, settings.speed));
    }
  }

  advance() {
    const {cards, index, settings} = this.state;
    const next = nextPlace(this.state, settings.repeats);
    this.gapStart = Date.now();
    this.go(next.index < cards.length ? next : {status: 'finished'});
    if (next.index !== index) {
      this.save();
    }
  }
}
