import {SENTENCE_MODES} from '@exam-prep/core/sentences';
import {useTranslation} from 'react-i18next';
import {Button, Choice, EmptyState, Remote, Screen} from '../../components';
import {place, rememberPlace} from './place';
import SetRow from './SetRow';
import {sentencesOf, useSentences} from './useSentences';

const SentencesScreen = ({navigation, route}) => {
  const {t, i18n} = useTranslation();
  const remote = useSentences();
  const {mode, setId: lastSetId} = place.use();
  const sets = remote.data?.sets ?? [];
  const setWith = id => sets.find(set => set.id === id);
  const offered = setWith(route.params?.setId) ?? setWith(lastSetId) ?? sets[0];
  const start = set => () =>
    navigation.navigate('SentencePractice', {setId: set.id, mode});

  const choices = data => (
    <>
      <Choice
        label={t('sentences.mode')}
        hint={t(`sentences.hints.${mode}`)}
        options={SENTENCE_MODES.map(value => ({
          value,
          label: t(`sentences.modes.${value}`),
        }))}
        value={mode}
        onChange={value => rememberPlace({mode: value})}
      />
      {sets.map(set => (
        <SetRow
          key={set.id}
          name={set.names[i18n.language]}
          sentences={sentencesOf(data, set.id)}
          onPress={start(set)}
        />
      ))}
    </>
  );
  return (
    <Screen
      title={t('activity.sentences')}
      footer={
        offered && (
          <Button
            label={t('sentences.start', {set: offered.names[i18n.language]})}
            onPress={start(offered)}
          />
        )
      }>
      <Remote state={remote}>
        {data =>
          offered ? choices(data) : <EmptyState title={t('sentences.none')} />
        }
      </Remote>
    </Screen>
  );
};

export default SentencesScreen;
