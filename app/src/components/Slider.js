import NativeSlider from '@react-native-community/slider';
import {StyleSheet} from 'react-native';
import {colors, size} from '../config/theme';

const Slider = ({label, min, max, step, value, onChange}) => (
  <NativeSlider
    accessibilityLabel={label}
    minimumValue={min}
    maximumValue={max}
    step={step}
    value={value}
    onValueChange={onChange}
    minimumTrackTintColor={colors.action}
    maximumTrackTintColor={colors.muted}
    thumbTintColor={colors.link}
    style={styles.slider}
  />
);

const styles = StyleSheet.create({
  slider: {flex: 1, height: size.touch},
});

export default Slider;
