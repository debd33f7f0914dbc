import {StyleSheet, View} from 'react-native';
import {SpeakButton, Text} from '../../components';
import {space} from '../../config/theme';
import {useTextScale} from '../../store/settings';

/** Large for a word, smaller for a sentence or for a long word that would otherwise break. */
const variantFor = (text, scale) => {
  const longestWord = Math.max(...text.split(/\s+/).map(word => word.length));
  if (text.length <= 60 && longestWord * scale <= 16) {
    return 'card';
  }
  return text.length <= 200 && longestWord * scale <= 23 ? 'phrase' : 'label';
};

const CardSide = ({text, lang, speakLabel, testID}) => (
  <View style={styles.side}>
    <Text
      center
      testID={testID}
      variant={variantFor(text, useTextScale())}
      lang={lang}>
      {text}
    </Text>
    <SpeakButton text={text} lang={lang} label={speakLabel} />
  </View>
);

const styles = StyleSheet.create({
  side: {alignItems: 'center', gap: space.sm},
});

export default CardSide;
