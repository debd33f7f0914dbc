import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Panel, Text} from '../../components';
import {space} from '../../config/theme';
import {optionLetter, setAnswer} from '../attempts';
import Option from './Option';
import {usePaper} from './PaperContext';
import Prompt from './Prompt';
import Translation from './Translation';
import {useItemTranslation} from './useItemTranslation';

const Question = ({item, number, total, answer}) => {
  const {t} = useTranslation();
  const {attemptId, isAided} = usePaper();
  const translation = useItemTranslation(item);
  const label = t('exams.questionOf', {n: number, total});
  return (
    <Panel>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      {(isAided || !item.spokenPrompt) && <Prompt item={item} />}
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {item.options.map((option, index) => (
          <Option
            key={index}
            letter={optionLetter(index)}
            text={isAided || !item.optionsAreSpoken ? option : null}
            isChosen={answer === index}
            onChoose={() => setAnswer(attemptId, item.id, index)}>
            <Translation
              lang={translation.lang}
              text={translation.options[index]}
            />
          </Option>
        ))}
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  options: {gap: space.sm},
});

export default memo(Question);
