import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors} from '../config/theme';
import Notice from './Notice';
import Text from './Text';

const KINDS = {right: 'success', accents: 'warning', wrong: 'error'};

/** Shows core's `compareAnswer`: the verdict, with extra letters struck out and missing ones underlined. */
const AnswerDifference = ({comparison, lang}) => {
  const {t} = useTranslation();
  const line = (parts, style) => (
    <Text lang={lang}>
      {parts.map((part, index) => (
        <Text key={index} style={part.differs && style}>
          {part.text}
        </Text>
      ))}
    </Text>
  );
  return (
    <Notice
      kind={KINDS[comparison.verdict]}
      text={t(`answer.${comparison.verdict}`)}>
      {comparison.verdict !== 'right' && line(comparison.typed, styles.extra)}
      {comparison.verdict !== 'right' &&
        line(comparison.expected, styles.missing)}
    </Notice>
  );
};

const styles = StyleSheet.create({
  extra: {color: colors.error, textDecorationLine: 'line-through'},
  missing: {
    color: colors.success,
    backgroundColor: colors.successGround,
    textDecorationLine: 'underline',
  },
});

export default AnswerDifference;
