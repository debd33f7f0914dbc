import {Pressable, StyleSheet} from 'react-native';
import {size} from '../config/theme';

/** Anything that can be tapped: large enough for a thumb, and it shows the press. */
const Touchable = ({style, disabled, undimmed, role = 'button', ...rest}) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({pressed}) => [
      styles.target,
      disabled && !undimmed && styles.disabled,
      style,
      pressed && styles.pressed,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    justifyContent: 'center',
  },
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.45},
});

export default Touchable;
