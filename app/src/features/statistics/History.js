import {summarize} from '@exam-prep/core/habits';
import {memo, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Choice} from '../../components';
import {colors} from '../../config/theme';
import {formatDate, formatNumber} from '../../services/format';
import ChartPanel from './ChartPanel';

const PERIODS = [7, 30, 90];

const percent = share => formatNumber(share, {style: 'percent'});

const History = ({tally}) => {
  const {t} = useTranslation();
  const [period, setPeriod] = useState(30);
  const summary = useMemo(
    () => summarize(tally, new Date(), period),
    [tally, period],
  );
  const labels = summary.days.map(day => formatDate(day.end, 'day'));
  const pointsOf = field =>
    summary.days.map((day, at) => ({label: labels[at], value: day[field]}));
  const inDays = count => t('time.days', {count});

  return (
    <>
      <Choice
        hideLabel
        label={t('statistics.period')}
        options={PERIODS.map(value => ({value, label: inDays(value)}))}
        value={period}
        onChange={setPeriod}
      />
      <ChartPanel
        key={`reviews-${period}`}
        title={t('statistics.reviews')}
        figure={t('statistics.total', {n: summary.reviews})}
        points={pointsOf('reviews')}
      />
      <ChartPanel
        key={`share-${period}`}
        title={t('statistics.remembered')}
        figure={summary.share !== null && percent(summary.share)}
        note={t('statistics.rememberedNote')}
        points={pointsOf('share')}
        color={colors.green}
        max={1}
        format={percent}
      />
      <ChartPanel
        key={`streak-${period}`}
        title={t('statistics.streak')}
        figure={inDays(summary.streak)}
        note={t('statistics.streakNote', {best: inDays(summary.bestStreak)})}
        points={pointsOf('streak')}
        color={colors.yellow}
      />
    </>
  );
};

export default memo(History);
