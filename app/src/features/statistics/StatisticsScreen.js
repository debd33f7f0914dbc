import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Loading, Remote, Screen} from '../../components';
import {useDownloading} from '../../store/sync';
import Forecast from './Forecast';
import History from './History';
import {useTally} from './useTally';

const StatisticsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const tally = useTally();
  const noReviews = useDownloading() ? (
    <Loading />
  ) : (
    <EmptyState
      icon="bar-chart-2"
      title={t('statistics.emptyTitle')}
      text={t('statistics.emptyText')}>
      <Button
        kind="second"
        label={t('tabs.study')}
        onPress={() => navigation.popTo('Tabs', {screen: 'Study'})}
      />
    </EmptyState>
  );

  return (
    <Screen title={t('study.statistics')}>
      <Remote state={tally}>
        {days =>
          Object.keys(days).length > 0 ? <History tally={days} /> : noReviews
        }
      </Remote>
      <Forecast />
    </Screen>
  );
};

export default StatisticsScreen;
