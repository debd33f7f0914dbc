import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../config/theme';
import Text from './Text';

/** A short coloured label that cannot be tapped. */
const Tag = ({label, color}) => (
  <View style={[styles.tag, {backgroundColor: color ?? colors.inset}]}>
    <Text variant="small" tone={color ? 'onAccent' : 'muted'}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radius.button,
    borderBottomStartRadius: 0,
  },
});

export default Tag;
