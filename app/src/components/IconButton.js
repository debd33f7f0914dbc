import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {colors, radius} from '../config/theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `label` is what a screen reader says. */
const IconButton = ({icon, label, tone, filled, style, ...rest}) => (
  <Touchable
    aria-label={label}
    style={[styles.button, filled && styles.filled, style]}
    {...rest}>
    <Icon name={icon} tone={tone} size={24} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {alignItems: 'center', borderRadius: radius.field},
  filled: {backgroundColor: colors.inset},
});

export default memo(IconButton);
