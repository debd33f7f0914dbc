import {memo} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {SpeakButton, Text, useFittingVariant} from '../../components';
import {space} from '../../config/theme';
import {useTextScale} from '../../store/settings';

const HEIGHT_FOR_SPEAKER_BELOW = 600;

const CardSide = ({text, lang, speakLabel, testID}) => {
  const isLow =
    useWindowDimensions().height / useTextScale() < HEIGHT_FOR_SPEAKER_BELOW;
  return (
    <View style={[styles.side, isLow && styles.beside]}>
      <Text
        center
        testID={testID}
        variant={useFittingVariant(text)}
        lang={lang}>
        {text}
      </Text>
      <SpeakButton text={text} lang={lang} label={speakLabel} />
    </View>
  );
};

const styles = StyleSheet.create({
  side: {alignItems: 'center', justifyContent: 'center', gap: space.sm},
  beside: {flexDirection: 'row', flexWrap: 'wrap', rowGap: 0},
});

export default memo(CardSide);
