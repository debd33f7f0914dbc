import {SENTENCE_MODES} from '@exam-prep/core/sentences';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Remote, Screen} from '../../components';
import {rememberActivity} from '../../store/activity';
import Exercise from './Exercise';
import {place, progressOf, rememberPlace, setResults} from './place';
import SetSummary from './SetSummary';
import {sentencesOf, useSentences} from './useSentences';

const SentencePracticeScreen = ({navigation, route}) => {
  const {t, i18n} = useTranslation();
  const {setId, mode} = route.params ?? {};
  const {routes} = navigation.getState();
  const remote = useSentences({
    reuse: routes.some(({name}) => name === 'Sentences'),
  });
  const saved = place.use();
  // An answer is saved at once, but its sentence stays until the learner moves on.
  const [answered, setAnswered] = useState(null);
  const sets = SENTENCE_MODES.includes(mode) ? (remote.data?.sets ?? []) : [];
  const index = sets.findIndex(set => set.id === setId);
  const name = sets[index]?.names[i18n.language];

  useEffect(() => {
    if (name) {
      rememberPlace({setId, mode});
      rememberActivity({
        kind: 'sentences',
        name,
        route: 'SentencePractice',
        params: {setId, mode},
      });
    }
  }, [name, setId, mode]);

  if (!name) {
    return (
      <Screen title={t('activity.sentences')}>
        <Remote state={remote}>
          {() => (
            <EmptyState title={t('sentences.gone')}>
              <Button
                label={t('sentences.allSets')}
                onPress={() => navigation.popTo('Sentences')}
              />
            </EmptyState>
          )}
        </Remote>
      </Screen>
    );
  }
  const sentences = sentencesOf(remote.data, setId);
  const progress = progressOf(saved, mode, sentences);
  const sentence = answered ?? progress.waiting[0];
  if (!sentence) {
    return (
      <SetSummary
        name={name}
        progress={progress}
        nextSet={sets[index + 1]}
        onRepeat={chosen => setResults(mode, chosen, undefined)}
      />
    );
  }
  const ahead = progress.waiting.filter(({id}) => id !== sentence.id);
  return (
    <Exercise
      key={`${mode} ${sentence.id}`}
      sentence={sentence}
      mode={mode}
      guide={remote.data}
      n={sentences.length - ahead.length}
      total={sentences.length}
      onCheck={() => setAnswered(sentence)}
      onResult={right => setResults(mode, [sentence], right)}
      onNext={() => setAnswered(null)}
    />
  );
};

export default SentencePracticeScreen;
