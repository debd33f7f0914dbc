import Feather from '@expo/vector-icons/Feather';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {colors} from '../config/theme';
import {useDirection, useTextScale} from '../store/settings';

const POINTING = /-(left|right)$|^(send|log-out)$/;

/** A Feather icon. It grows with the text at half the rate, and arrows mirror with the layout. */
const Icon = ({name, tone = 'text', size = 22}) => {
  const scale = (1 + useTextScale()) / 2;
  const mirrored = useDirection() === 'rtl' && POINTING.test(name);
  return (
    <Feather
      aria-hidden
      name={name}
      size={Math.round(size * scale)}
      color={colors[tone]}
      style={mirrored && styles.mirrored}
    />
  );
};

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
});

export default memo(Icon);
