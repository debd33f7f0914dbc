import {entriesIn} from '@exam-prep/core/stories';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Panel, SpeakButton} from '../../components';
import {space} from '../../config/theme';
import {TappableText} from '../word-popup';

const Paragraph = ({index, text, lang, lookups, plain, onLayout}) => {
  const {t} = useTranslation();
  const known = {
    to: lookups.to,
    entriesAt: start => entriesIn(lookups, index, start),
  };
  return (
    <Panel
      testID="paragraph"
      style={styles.panel}
      onLayout={({nativeEvent}) => onLayout(index, nativeEvent.layout.y)}>
      <TappableText text={text} lang={lang} known={known} plain={plain} />
      <SpeakButton
        text={text}
        lang={lang}
        label={t('read.readParagraph', {n: index + 1})}
        style={styles.speaker}
      />
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: {gap: 0, paddingBottom: space.sm},
  speaker: {alignSelf: 'flex-end'},
});

export default memo(Paragraph);
