import {useTranslation} from 'react-i18next';
import {Panel, Text} from '../../components';
import {choiceName, optionLetter} from '../attempts';
import {ExamText, Material, Prompt, Replay} from '../exam-runner';
import Captioned from './Captioned';
import Folded from './Folded';

const WrongAnswer = ({item, set, answer}) => {
  const {t} = useTranslation();
  const option = index => (
    <ExamText text={`${optionLetter(index)}. ${item.options[index]}`} />
  );
  return (
    <Panel testID="wrong-answer">
      <Text variant="small" tone="muted">
        {choiceName(item)}
      </Text>
      <Prompt item={item} />
      <Panel inset>
        <Captioned caption={t('exams.yourAnswer')} tone="error">
          {answer === undefined ? (
            <Text>{t('exams.results.noAnswer')}</Text>
          ) : (
            option(answer)
          )}
        </Captioned>
        <Captioned caption={t('exams.results.right')} tone="success">
          {option(item.answerIndex)}
        </Captioned>
      </Panel>
      <Captioned caption={t('exams.results.why')}>
        <ExamText text={item.explanation} />
      </Captioned>
      <Folded
        label={t(
          item.skill === 'reading'
            ? 'exams.seePassage'
            : 'exams.results.listenAgain',
        )}>
        <Replay inset set={set} items={[item]} />
        <Material inset set={set} />
      </Folded>
    </Panel>
  );
};

export default WrongAnswer;
