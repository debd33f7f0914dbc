import {useTranslation} from 'react-i18next';
import {AnswerDifference, Notice, Text} from '../../components';

/** Shows core's `judgeSentence`. */
const Verdict = ({verdict, comparison, typed, lang}) => {
  const {t} = useTranslation();
  const hasAnswer = typed.trim() !== '';
  const ownAnswer = hasAnswer && (
    <Text paragraph lang={lang}>
      {typed.trim()}
    </Text>
  );
  if (verdict === 'right') {
    return (
      <Notice kind="success" text={t('answer.right')}>
        {ownAnswer}
      </Notice>
    );
  }
  return (
    <>
      {comparison && <AnswerDifference comparison={comparison} lang={lang} />}
      {verdict === 'unsure' && (
        <Notice
          kind="warning"
          icon="help-circle"
          text={t(hasAnswer ? 'sentences.unsure' : 'sentences.knewIt')}>
          {!comparison && ownAnswer}
        </Notice>
      )}
    </>
  );
};

export default Verdict;
