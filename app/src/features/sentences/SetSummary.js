import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Panel, Screen, Text} from '../../components';

const SetSummary = ({name, progress: {right, missed}, nextSet, onRepeat}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const all = [...right, ...missed];
  return (
    <Screen
      title={name}
      footer={
        nextSet ? (
          <Button
            label={t('sentences.nextSet')}
            onPress={() => navigation.setParams({setId: nextSet.id})}
          />
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )
      }>
      <EmptyState
        icon="award"
        title={t('sentences.score', {n: right.length, total: all.length})}>
        {missed.length > 0 && (
          <Button
            kind="second"
            label={t('sentences.retryMissed')}
            onPress={() => onRepeat(missed)}
          />
        )}
        <Button
          kind="plain"
          label={t('sentences.again')}
          onPress={() => onRepeat(all)}
        />
      </EmptyState>
      {missed.map(({id, fr, en}) => (
        <Panel key={id}>
          <Text paragraph variant="label" lang="fr">
            {fr}
          </Text>
          <Text paragraph tone="muted" lang="en">
            {en}
          </Text>
        </Panel>
      ))}
    </Screen>
  );
};

export default SetSummary;
