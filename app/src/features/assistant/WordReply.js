import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Choice, Text} from '../../components';
import {listText} from '../../services/format';
import {SaveToDeck} from '../word-popup';
import WordEntry from './WordEntry';

const WordReply = ({lang, entries, note, isWordByWord, actions}) => {
  const {t} = useTranslation();
  const [index, setIndex] = useState(0);
  const {frontLang, backLang, ...card} = actions[index].payload;
  const readings = entries.map(({headword, pos}, value) => ({
    value,
    label: listText([headword, t(`lookup.pos.${pos}`)]),
  }));
  return (
    <>
      {isWordByWord && <Text tone="muted">{t('assistant.wordByWord')}</Text>}
      {entries.length > 1 && (
        <Choice
          hideLabel
          label={t('lookup.otherReadings')}
          options={readings}
          value={index}
          onChange={setIndex}
        />
      )}
      <WordEntry entry={entries[index]} lang={lang} />
      {Boolean(note) && <Text paragraph>{note}</Text>}
      <SaveToDeck
        key={index}
        label={t('assistant.saveWord')}
        card={card}
        frontLang={frontLang}
        backLang={backLang}
      />
    </>
  );
};

export default WordReply;
