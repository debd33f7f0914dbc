import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../config/theme';
import {formatNumber} from '../services/format';
import IconButton from './IconButton';
import Row from './Row';
import Slider from './Slider';
import Text from './Text';

/** A number from `min` to `max`, by slider or by its minus and plus buttons. */
const Stepper = ({
  label,
  min,
  max,
  step = 1,
  value,
  onChange,
  format = formatNumber,
}) => {
  const {t} = useTranslation();
  const change = next =>
    onChange(Math.min(max, Math.max(min, Number(next.toFixed(2)))));
  return (
    <View>
      <Row spread>
        <Text variant="label">{label}</Text>
        <Text aria-live="polite">{format(value)}</Text>
      </Row>
      <View style={styles.controls}>
        <IconButton
          filled
          icon="minus"
          label={t('common.decrease', {label})}
          disabled={value <= min}
          onPress={() => change(value - step)}
        />
        <Slider
          label={label}
          min={min}
          max={max}
          step={step}
          value={value}
          onChange={change}
        />
        <IconButton
          filled
          icon="plus"
          label={t('common.increase', {label})}
          disabled={value >= max}
          onPress={() => change(value + step)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
});

export default Stepper;
