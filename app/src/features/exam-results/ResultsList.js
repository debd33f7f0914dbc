import {EXAMS, isObjective} from '@exam-prep/core/exams';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {List, Notice, Text} from '../../components';
import {space} from '../../config/theme';
import {useSettings} from '../../store/settings';
import {useAiStatus} from '../ai-consent';
import {PaperContext} from '../exam-runner';
import ScorePanel from './ScorePanel';
import TaskResult from './TaskResult';
import WrongAnswer from './WrongAnswer';
import {useFeedbackWatch} from './useFeedbackWatch';

const ResultsList = ({data: {attempt, items, sets, feedback}, reload}) => {
  const {t} = useTranslation();
  const ai = useAiStatus().data;
  useFeedbackWatch(attempt.id, feedback, reload);
  const {lang} = EXAMS[attempt.exam];
  const nativeLang = useSettings(state => state.nativeLang);
  const context = useMemo(
    () => ({
      attemptId: attempt.id,
      lang,
      isAided: true,
      // English may help a learner whose language is missing, but French would not.
      translatesInto: into =>
        nativeLang !== lang && [nativeLang, 'en'].includes(into),
    }),
    [attempt.id, lang, nativeLang],
  );

  const setOf = item => sets.find(({id}) => id === item.setId);
  const questions = items.filter(item => isObjective(item.skill));
  const wrong = questions.filter(
    item => attempt.answers[item.id] !== item.answerIndex,
  );
  const tasks = items.filter(item => !isObjective(item.skill));
  const renderItem = ({item}) =>
    isObjective(item.skill) ? (
      <>
        {item === wrong[0] && (
          <Text variant="heading" style={styles.heading}>
            {t('exams.results.wrong', {count: wrong.length})}
          </Text>
        )}
        <WrongAnswer
          item={item}
          set={setOf(item)}
          answer={attempt.answers[item.id]}
        />
      </>
    ) : (
      <TaskResult
        item={item}
        set={setOf(item)}
        attempt={attempt}
        feedback={feedback.find(({itemId}) => itemId === item.id)}
        ai={ai}
        onChange={reload}
      />
    );
  const header = (
    <>
      <ScorePanel attempt={attempt} items={items} />
      {questions.length > 0 && wrong.length === 0 && (
        <Notice kind="success" text={t('exams.results.allRight')} />
      )}
    </>
  );
  return (
    <PaperContext value={context}>
      <List
        tabIndex={0}
        header={header}
        initialNumToRender={2}
        windowSize={21}
        data={[...tasks, ...wrong]}
        keyExtractor={item => item.id}
        renderItem={renderItem}
      />
    </PaperContext>
  );
};

const styles = StyleSheet.create({
  heading: {marginVertical: space.sm},
});

export default ResultsList;
