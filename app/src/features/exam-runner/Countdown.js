import {StyleSheet} from 'react-native';
import {Text, useNow} from '../../components';
import {formatNumber} from '../../services/format';

const URGENT_SEC = 10;

const clockText = seconds =>
  `${formatNumber(Math.floor(seconds / 60))}:${formatNumber(seconds % 60, {minimumIntegerDigits: 2})}`;

/** The time left `until` a moment in ms. Other props go to the kit's Text. */
const Countdown = ({until, label, ...rest}) => {
  useNow(250);
  const seconds = Math.max(0, Math.ceil((until - Date.now()) / 1000));
  const text = clockText(seconds);
  return (
    <Text
      role="timer"
      aria-label={`${label} ${text}`}
      variant="heading"
      tone={seconds <= URGENT_SEC ? 'error' : 'text'}
      style={styles.digits}
      {...rest}>
      {text}
    </Text>
  );
};

const styles = StyleSheet.create({
  digits: {fontVariant: ['tabular-nums']},
});

export default Countdown;
