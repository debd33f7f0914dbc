import {EXAMS} from '@exam-prep/core/exams';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Notice, Panel, Text} from '../../components';
import Captioned from './Captioned';

/** What the AI made of one answer. */
const Assessment = ({
  exam,
  feedback: {criteria = [], corrections, nextSteps, transcript},
}) => {
  const {t} = useTranslation();
  const {lang} = EXAMS[exam];
  return (
    <>
      {Boolean(transcript) && (
        <Notice text={t('exams.feedback.noPronunciation')} />
      )}
      {criteria.map(({name, comment}) => (
        <Captioned key={name} caption={t(`exams.criteria.${name}`)}>
          <Text>{comment}</Text>
        </Captioned>
      ))}
      {corrections.length > 0 && (
        <Text variant="label">{t('exams.feedback.corrections')}</Text>
      )}
      {corrections.map(({span, fix, reason}, index) => (
        <Panel inset key={index}>
          <Text paragraph lang={lang}>
            <Text tone="error" style={styles.struck}>
              {span}
            </Text>
            {' → '}
            <Text tone="success">{fix}</Text>
          </Text>
          <Text variant="small">{reason}</Text>
        </Panel>
      ))}
      {nextSteps.length > 0 && (
        <Text variant="label">{t('exams.feedback.nextSteps')}</Text>
      )}
      {nextSteps.map((step, index) => (
        <Text key={index}>{`• ${step}`}</Text>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  struck: {textDecorationLine: 'line-through'},
});

export default Assessment;
