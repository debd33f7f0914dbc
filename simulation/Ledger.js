import assert from 'node:assert/strict';

// The oracle. It notes each act that a device confirmed to the learner, with the true time, and
// works out what must be seen in the end. It shares no code with the app or the server.

const placeOf = ({deckId, front}) =>
  `${deckId} ${front.trim().toLowerCase().normalize('NFC')}`;

const pick = (record, names) => names.map(name => record[name]);
const TEXT = {card: ['deckId', 'front', 'back'], deck: ['name']};
const SCHEDULE = ['intervalDays', 'ease', 'reps', 'lapses', 'state'];

/** Versions that no standing one was made on top of. */
const frontierOf = (versions, standing) => {
  const byId = new Map(versions.map(version => [version.id, version]));
  const replaced = new Set();
  for (const version of standing) {
    for (let id = version.after; id; id = byId.get(id)?.after) {
      replaced.add(id);
    }
  }
  return standing.filter(version => !replaced.has(version.id));
};

/** The entries of a card's log that may give its schedule, when true times decide. */
const latestSchedules = (log, standing) => {
  const rankOf = entry => {
    if (!entry || entry.kind !== 'spread') {
      return [entry?.time ?? 0, 0];
    }
    // A spread counts from the version that it moved.
    const [time, depth] = rankOf(log.find(base => base.id === entry.after));
    return [time, depth + 1];
  };
  const isAbove = (a, b) => (a[0] - b[0] || a[1] - b[1]) > 0;
  return standing.filter(
    entry => !standing.some(other => isAbove(rankOf(other), rankOf(entry))),
  );
};

export class Ledger {
  constructor() {
    this.subjects = new Map();
  }

  subject(id, type) {
    if (!this.subjects.has(id)) {
      this.subjects.set(id, {
        id,
        type,
        texts: [],
        log: [],
        deletions: 0,
        restores: 0,
      });
    }
    return this.subjects.get(id);
  }

  /** (the changes of one act, by how much its device's clock was ahead) */
  note(changes, clockError) {
    const time = Date.now();
    for (const {type, record} of changes) {
      const subject = this.subject(record.cardId ?? record.id, type);
      if (record.undone) {
        subject.log.find(entry => entry.id === record.id).undone = true;
      } else if (record.cardId) {
        subject.log.push({...record, time, clockError});
      } else if (record.deletedAt) {
        subject.deletions += 1;
      } else if (record.restore) {
        subject.restores += 1;
      } else {
        subject.texts.push({...record, id: record.changeId, time});
      }
    }
  }

  /** Card id → the cards that ever had the same deck and front as it or as one of those. */
  families() {
    const families = new Map();
    const firstAt = new Map();
    for (const card of [...this.subjects.values()].filter(
      ({type}) => type === 'card',
    )) {
      families.set(card.id, [card]);
      for (const place of card.texts.map(placeOf)) {
        firstAt.set(place, firstAt.get(place) ?? card);
        const family = [
          ...new Set([
            ...families.get(firstAt.get(place).id),
            ...families.get(card.id),
          ]),
        ];
        family.forEach(member => families.set(member.id, family));
      }
    }
    return families;
  }

  /** (a device's final view, whether true times must decide, count(name)) throws at a fault. */
  judge(view, steady, count) {
    const families = this.families();
    const shown = new Map(
      [...view.decks, ...view.cards].map(each => [each.id, each]),
    );
    this.judgeRatings(view.reviews, families);
    assert.equal(
      new Set(view.cards.map(placeOf)).size,
      view.cards.length,
      'A deck has one front twice',
    );
    assert.ok(
      [...shown.keys(), ...this.subjects.keys()].every(
        id => this.subjects.get(id)?.texts.length > 0,
      ),
      'An act that failed left a trace',
    );
    for (const subject of this.subjects.values()) {
      const family = families.get(subject.id) ?? [subject];
      if (family.length === 1) {
        this.judgeAlone(subject, shown, steady);
      } else if (family[0] === subject) {
        this.judgeFamily(family, shown, view.reviews, steady, count);
      }
    }
  }

  judgeRatings(reviews, families) {
    const given = [...this.subjects.values()]
      .flatMap(({log}) => log)
      .filter(entry => entry.rating && !entry.undone);
    const listOf = entries =>
      entries
        .map(
          ({id, rating, cardId}) =>
            `${id} ${rating} ${families.get(cardId)?.[0].id}`,
        )
        .sort();
    assert.deepEqual(
      listOf(reviews),
      listOf(given),
      'A rating is lost, or counted twice',
    );
  }

  judgeAlone(subject, shown, steady) {
    const {type, texts, deletions, restores} = subject;
    const record = shown.get(subject.id);
    const possible = steady ? texts.slice(-1) : frontierOf(texts, texts);
    if (!record) {
      assert.ok(
        deletions > restores ||
          possible.some(text => type === 'card' && !shown.has(text.deckId)),
        `A ${type} is lost`,
      );
      return;
    }
    // Where one device deletes and another restores, the last to reach the server stands.
    assert.ok(deletions === 0 || restores > 0, `A deleted ${type} came back`);
    assert.ok(
      possible.some(
        text => `${pick(text, TEXT[type])}` === `${pick(record, TEXT[type])}`,
      ),
      `A ${type} has an outdated text`,
    );
    if (type === 'card') {
      this.judgeSchedule(record, subject.log, steady);
    }
  }

  judgeSchedule(card, log, steady) {
    const standing = log.filter(entry => !entry.undone);
    if (standing.length === 0) {
      assert.deepEqual(
        pick(card, SCHEDULE),
        [0, 2.5, 0, 0, 'new'],
        'A card should be new',
      );
      return;
    }
    const winner = (
      steady ? latestSchedules(log, standing) : frontierOf(log, standing)
    ).find(entry => entry.id === card.scheduleId);
    assert.ok(winner, 'A card has an outdated schedule');
    assert.deepEqual(
      pick(card, SCHEDULE),
      pick(winner.schedule, SCHEDULE),
      'A schedule was altered',
    );
    const trueDue = Date.parse(winner.schedule.dueAt) - winner.clockError;
    assert.ok(
      !steady || Math.abs(Date.parse(card.dueAt) - trueDue) <= 5000,
      'A due time keeps the error of a clock',
    );
  }

  /** Twins that were only added and rated must end as one card with all that each had. */
  judgeFamily(family, shown, reviews, steady, count) {
    const [{texts}] = family;
    if (
      family.some(card => card.texts.length > 1 || card.deletions > 0) ||
      !shown.has(texts[0].deckId)
    ) {
      return;
    }
    count('merge judged');
    const survivors = family.map(({id}) => shown.get(id)).filter(Boolean);
    assert.equal(survivors.length, 1, 'Twins did not end as one card');
    const [card] = survivors;
    assert.deepEqual(
      card.back.split('; ').sort(),
      family.map(twin => twin.texts[0].back).sort(),
      'A meaning is lost',
    );
    assert.ok(
      reviews.every(
        ({cardId}) =>
          cardId === card.id || !family.some(({id}) => id === cardId),
      ),
      'A history is left behind',
    );
    this.judgeSchedule(
      card,
      family.flatMap(twin => twin.log),
      steady,
    );
  }
}
