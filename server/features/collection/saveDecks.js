import {deckNameProblem} from '#core';
import {Edits} from './edits.js';

/** (batch, deck records) */
export const saveDecks = async (batch, records) => {
  const edits = await Edits.load(batch, records);
  const decks = await batch.rows.byId(
    'decks',
    records.map(record => record.id),
  );

  for (const record of records) {
    const problem = deckNameProblem(record.name);
    if (problem) {
      batch.reject(record, problem);
      continue;
    }
    batch.accept(record);
    if (!edits.wasApplied(record)) {
      const old = decks.get(record.id);
      const fields = {
        name: record.name.trim(),
        frontLang: record.frontLang,
        backLang: record.backLang,
        typeAnswer: Number(record.typeAnswer ?? old?.typeAnswer ?? 0),
      };
      const deck = edits.apply(old, record, fields, () => ({
        sourceCommunityId: record.sourceCommunityId ?? null,
        liveCards: 0,
      }));
      decks.set(deck.id, deck);
      batch.touch('decks', deck);
    }
  }
  await batch.flush();
};
