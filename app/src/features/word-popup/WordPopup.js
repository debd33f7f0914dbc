import {cardFieldProblem} from '@exam-prep/core';
import {joinedWords, sentenceAround} from '@exam-prep/core/words';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DiscardDialog, Field, Loading, Notice, Sheet} from '../../components';
import {errorText} from '../../services/i18n';
import {useLargeText} from '../../store/settings';
import DeckSelect from './DeckSelect';
import EntryPanel from './EntryPanel';
import GrammarPanel from './GrammarPanel';
import LanguagePair from './LanguagePair';
import LookupFailure from './LookupFailure';
import OtherReadings from './OtherReadings';
import SaveButton from './SaveButton';
import WordParts from './WordParts';
import {useLookup} from './useLookup';
import {useSaving} from './useSaving';
import {rememberMeaningLang, useMeaningLang} from './meaningLang';

const backOf = entry => (entry?.fallback ?? entry)?.meanings.join('; ') ?? '';

/** The sheet for the word at offset `start` of `text`. `known` is as for TappableText. */
const WordPopup = ({text, lang, start: tapped, known, onClose}) => {
  const {t} = useTranslation();
  // Large text leaves room for the meaning and Save alone. The choices follow them.
  const isLarge = useLargeText();
  const [pair, setPair] = useState({from: lang, to: useMeaningLang(lang)});
  const [start, setStart] = useState(tapped);
  const [picked, setPicked] = useState(null);
  const [typed, setTyped] = useState('');
  const [saved, setSaved] = useState('');
  const [closing, setClosing] = useState(false);

  const parts = joinedWords(text, lang, tapped);
  const word = (parts.find(part => part.start === start) ?? parts[0]).text;
  const {sentence, at} = sentenceAround(text, start);
  const lookup = useLookup(
    {word, ...pair, sentence, at},
    known &&
      pair.from === lang && {to: known.to, entries: known.entriesAt(start)},
  );
  const entries = lookup.data?.entries;
  const entry =
    entries?.[picked?.start === start ? picked.index : 0] ?? entries?.[0];
  const isSettled = Boolean(entries || lookup.error);
  const needsMeaning = isSettled && !entry?.meanings.length;
  const back = (needsMeaning && typed.trim()) || backOf(entry);
  const problem = typed && cardFieldProblem('back', typed);

  const changePair = next => {
    setPair(next);
    if (next.to !== pair.to) {
      rememberMeaningLang(next.to);
    }
  };
  const saving = useSaving({
    card: {front: entry?.headword ?? word, back, example: sentence},
    frontLang: pair.from,
    backLang:
      back === typed.trim() ? pair.to : (entry?.fallback?.lang ?? pair.to),
    onSaved: () => setSaved(typed),
  });
  const languages = <LanguagePair {...pair} onChange={changePair} />;
  return (
    <Sheet
      title={word}
      titleLang={lang}
      footer={
        <SaveButton saving={saving}>
          {!isLarge && <DeckSelect hideLabel saving={saving} />}
        </SaveButton>
      }
      onClose={
        typed.trim() === saved.trim() ? onClose : () => setClosing(true)
      }>
      {!isLarge && languages}
      {parts.length > 1 && (
        <WordParts
          parts={parts}
          lang={lang}
          start={start}
          onChange={setStart}
        />
      )}
      {!isSettled && <Loading />}
      {lookup.error && <LookupFailure {...lookup} />}
      {entries?.length === 0 && <Notice text={t('lookup.notFound')} />}
      {entry && (
        <EntryPanel entry={entry} {...pair} isPartial={Boolean(lookup.error)} />
      )}
      {needsMeaning && (
        <Field
          label={t('lookup.ownMeaning')}
          value={typed}
          error={problem === 'back_long' && errorText({code: problem})}
          onChangeText={setTyped}
        />
      )}
      {isLarge && languages}
      {isLarge && <DeckSelect saving={saving} />}
      {entry && (
        <GrammarPanel
          key={`${start} ${entry.headword}`}
          entry={entry}
          word={word}
        />
      )}
      <OtherReadings
        entries={entries ?? []}
        shown={entry}
        lang={pair.from}
        onPick={index => setPicked({start, index})}
      />
      {closing && (
        <DiscardDialog onConfirm={onClose} onCancel={() => setClosing(false)} />
      )}
    </Sheet>
  );
};

export default WordPopup;
