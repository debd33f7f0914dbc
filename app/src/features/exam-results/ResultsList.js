import {EXAMS, isObjective} from '@exam-prep/core/exams';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {List, Notice, Text} from '../../components';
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
  const isTranslated = useSettings(state => state.nativeLang) !== lang;
  const context = useMemo(
    () => ({attemptId: attempt.id, lang, isAided: true, isTranslated}),
    [attempt.id, lang, isTranslated],
  );

  const setOf = item => sets.find(({id}) => id === item.setId);
  const questions = items.filter(item => isObjective(item.skill));
  const wrong = questions.filter(
    item => attempt.answers[item.id] !== item.answerIndex,
  );
  const header = (
    <>
      <ScorePanel attempt={attempt} items={items} />
      {items
        .filter(item => !isObjective(item.skill))
        .map(item => (
          <TaskResult
            key={item.id}
            item={item}
            set={setOf(item)}
            attempt={attempt}
            feedback={feedback.find(({itemId}) => itemId === item.id)}
            ai={ai}
            onChange={reload}
          />
        ))}
      {wrong.length > 0 && (
        <Text variant="heading">
          {t('exams.results.wrong', {count: wrong.length})}
        </Text>
      )}
    </>
  );
  return (
    <PaperContext value={context}>
      <List
        tabIndex={0}
        header={header}
        initialNumToRender={2}
        data={wrong}
        keyExtractor={item => item.id}
        renderItem={({item}) => (
          <WrongAnswer
            item={item}
            set={setOf(item)}
            answer={attempt.answers[item.id]}
          />
        )}
        empty={
          questions.length > 0 ? (
            <Notice kind="success" text={t('exams.results.allRight')} />
          ) : null
        }
      />
    </PaperContext>
  );
};

export default ResultsList;
