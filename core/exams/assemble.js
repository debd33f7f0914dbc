import {partsOf} from './formats.js';

const shelfOf = ({exam, skill, part}) => `${exam}/${skill}/${part}`;

/** (exam sets) → the bank that `assemble` takes. */
export const indexBank = sets => {
  const bank = new Map();
  for (const set of sets) {
    const shelf = shelfOf(set);
    if (!bank.has(shelf)) {
      bank.set(shelf, []);
    }
    bank.get(shelf).push(set);
  }
  return bank;
};

const withSamePicture = (sets, earlier) => {
  const matching = sets.filter(
    set => set.picture?.url === earlier.picture?.url,
  );
  return matching.length > 0 ? matching : sets;
};

/**
 * (bank, {exam, skill?, part?}, Map of set id → ISO time last seen, random()) → whole sets in exam
 * order, or null if the bank cannot fill a part. Unseen sets come first, then the least recently
 * seen, and among equals a topic that the paper lacks.
 */
export const assemble = (bank, choice, seen, random) => {
  const paper = [];
  const seenAt = set => seen.get(set.id) ?? '';

  const pickFrom = sets => {
    const oldest = sets.map(seenAt).reduce((a, b) => (a < b ? a : b));
    const equals = sets.filter(set => seenAt(set) === oldest);
    const topics = new Set(paper.map(set => set.topic));
    const varied = equals.filter(set => !topics.has(set.topic));
    const best = varied.length > 0 ? varied : equals;
    return best[Math.floor(random() * best.length)];
  };

  for (const format of partsOf(choice)) {
    const {skill, questions, setSize = questions, samePictureAs} = format;
    const earlier = paper.find(
      set => set.skill === skill && set.part === samePictureAs,
    );
    const shelf = bank.get(shelfOf({...format, exam: choice.exam})) ?? [];
    let sets = earlier ? withSamePicture(shelf, earlier) : shelf;
    for (let filled = 0; filled < questions; filled += setSize) {
      if (sets.length === 0) {
        return null;
      }
      const picked = pickFrom(sets);
      paper.push(picked);
      sets = sets.filter(set => set !== picked);
    }
  }
  return paper;
};

/** (sets) → a flat list of their items, each with its set's exam, skill, part, topic and audio. */
export const itemsOf = sets =>
  sets.flatMap(({id, exam, skill, part, topic, recordings, items}) =>
    items.map(item => ({
      ...item,
      setId: id,
      exam,
      skill,
      part,
      topic,
      audioUrl: recordings[item.recording]?.audioUrl ?? null,
    })),
  );
