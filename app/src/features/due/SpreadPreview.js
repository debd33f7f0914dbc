import {addDays} from '@exam-prep/core';
import {
  SPREAD_DAYS,
  dailyLoad,
  levelLoad,
  pileSize,
} from '@exam-prep/core/habits';
import {useTranslation} from 'react-i18next';
import {BarChart, Panel, Text} from '../../components';
import {formatDate} from '../../services/format';
import {useCollection} from '../../store/useCollection';

const MOST_BARS = 60;

/** Each day's load after a spread, with the cards that were already due then. */
const SpreadPreview = ({deckId, days}) => {
  const {t} = useTranslation();
  const {before, pile} = useCollection(
    collection => ({
      before: dailyLoad(collection.cards(deckId), new Date(), SPREAD_DAYS.max),
      pile: pileSize(collection.dueCount(deckId)),
    }),
    [deckId],
  );
  const {load} = levelLoad(before.slice(0, days), pile);
  const dateOf = day => formatDate(addDays(new Date(), day), 'day');

  return (
    <Panel>
      <Text variant="label" aria-live="polite">
        {t('spread.preview', {
          today: load[0],
          most: Math.max(...load.slice(1)),
          date: dateOf(days - 1),
        })}
      </Text>
      <BarChart
        label={t('statistics.cardsDue')}
        startAt={0}
        points={load
          .slice(0, MOST_BARS)
          .map((value, day) => ({label: dateOf(day), value}))}
      />
    </Panel>
  );
};

export default SpreadPreview;
