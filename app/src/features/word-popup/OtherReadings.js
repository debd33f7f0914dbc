import {useTranslation} from 'react-i18next';
import {ListRow, Text} from '../../components';
import {listText} from '../../services/format';

/** The other things that the word can be, such as "porte" the noun beside "porter". */
const OtherReadings = ({entries, shown, lang, onPick}) => {
  const {t} = useTranslation();
  if (entries.length < 2) {
    return null;
  }
  const detailOf = entry =>
    listText([
      t(`lookup.pos.${entry.pos}`),
      (entry.fallback ?? entry).meanings[0],
    ]);
  return (
    <>
      <Text variant="small" tone="muted">
        {t('lookup.otherReadings')}
      </Text>
      {entries.map(
        (entry, index) =>
          entry !== shown && (
            <ListRow
              key={index}
              title={entry.headword}
              lang={lang}
              detail={detailOf(entry)}
              onPress={() => onPick(index)}
            />
          ),
      )}
    </>
  );
};

export default OtherReadings;
