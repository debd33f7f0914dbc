import {correctedParts} from '@exam-prep/core/assistant';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Panel, Text} from '../../components';
import {colors} from '../../config/theme';

const CorrectionReply = ({asked, corrections, note}) => {
  const {t} = useTranslation();
  const count = corrections.length;
  return (
    <>
      <Text variant="label">
        {count > 0
          ? t('assistant.mistakes', {n: count})
          : t('assistant.noMistakes')}
      </Text>
      {count > 0 && (
        <Text paragraph selectable lang={asked.lang}>
          {correctedParts(asked.text, corrections).map(
            ({text, isFix}, index) => (
              <Text key={index} style={isFix && styles.fix}>
                {text}
              </Text>
            ),
          )}
        </Text>
      )}
      {corrections.map(({start, span, fix, reason}) => (
        <Panel inset key={start}>
          <Text paragraph lang={asked.lang}>
            <Text style={styles.mistake}>{span}</Text>
            {' → '}
            <Text style={styles.fix}>{fix}</Text>
          </Text>
          <Text paragraph variant="small">
            {reason}
          </Text>
        </Panel>
      ))}
      {Boolean(note) && <Text paragraph>{note}</Text>}
    </>
  );
};

const styles = StyleSheet.create({
  mistake: {color: colors.error, textDecorationLine: 'line-through'},
  fix: {color: colors.success, textDecorationLine: 'underline'},
});

export default CorrectionReply;
