import {useTranslation} from 'react-i18next';
import {ListRow, Notice, Text} from '../../components';

/** Its options until it is answered, and then its mark, key and rule. */
const QuizQuestion = ({
  prompt,
  options,
  chosen,
  answerIndex,
  explanation,
  lang,
  disabled,
  onChoose,
}) => {
  const {t} = useTranslation();
  const isRight = chosen === answerIndex;
  return (
    <>
      <Text paragraph lang={lang}>
        {prompt}
      </Text>
      {chosen === undefined ? (
        options.map((option, index) => (
          <ListRow
            inset
            key={option}
            title={option}
            lang={lang}
            end={null}
            disabled={disabled}
            onPress={() => onChoose(index)}
          />
        ))
      ) : (
        <Notice
          kind={isRight ? 'success' : 'error'}
          text={
            isRight
              ? t('answer.right')
              : t('assistant.wrong', {chosen: options[chosen]})
          }>
          <Text variant="label" lang={lang}>
            {options[answerIndex]}
          </Text>
          <Text variant="small">{explanation}</Text>
        </Notice>
      )}
    </>
  );
};

export default QuizQuestion;
