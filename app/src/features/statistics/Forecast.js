import {addDays} from '@exam-prep/core';
import {FORECAST_DAYS, dailyLoad} from '@exam-prep/core/habits';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {colors} from '../../config/theme';
import {formatDate} from '../../services/format';
import {useCollection} from '../../store/useCollection';
import ChartPanel from './ChartPanel';

const Forecast = () => {
  const {t} = useTranslation();
  const load = useCollection(collection =>
    collection.cardCount() > 0
      ? dailyLoad(collection.cards(), new Date(), FORECAST_DAYS)
      : null,
  );
  return (
    load && (
      <ChartPanel
        title={t('statistics.forecast', {n: FORECAST_DAYS})}
        figure={t('common.cards', {count: load.reduce((a, b) => a + b)})}
        note={t('statistics.forecastNote')}
        color={colors.cyan}
        startAt={0}
        points={load.map((value, day) => ({
          label: formatDate(addDays(new Date(), day), 'day'),
          value,
        }))}
      />
    )
  );
};

export default memo(Forecast);
