import {soonest} from '@exam-prep/core';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Loading, Text} from '../../components';
import {formatDue} from '../../services/format';
import {useDownloading} from '../../store/sync';
import {useCollection} from '../../store/useCollection';

/** What to do next when the count is zero. */
const NothingDue = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const downloading = useDownloading();
  const {anyDue, next} = useCollection(collection =>
    collection.dueCount().total > 0
      ? {anyDue: true}
      : {next: soonest(collection.cards())},
  );
  if (anyDue) {
    return null;
  }
  if (downloading) {
    return <Loading />;
  }
  return (
    <>
      <Text center tone="muted">
        {next
          ? t('due.next', {when: formatDue(next.dueAt)})
          : t('home.noCards')}
      </Text>
      <Button
        kind={next ? 'plain' : 'main'}
        label={t('home.addWords')}
        onPress={() => navigation.navigate('Study')}
      />
    </>
  );
};

export default NothingDue;
