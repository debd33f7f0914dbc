import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {SpeakButton, Text, useFittingVariant} from '../../components';
import {space} from '../../config/theme';

const CardSide = ({text, lang, speakLabel, testID}) => (
  <View style={styles.side}>
    <Text center testID={testID} variant={useFittingVariant(text)} lang={lang}>
      {text}
    </Text>
    <SpeakButton text={text} lang={lang} label={speakLabel} />
  </View>
);

const styles = StyleSheet.create({
  side: {alignItems: 'center', gap: space.sm},
});

export default memo(CardSide);
