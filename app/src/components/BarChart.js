import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {colors, space} from '../config/theme';
import {formatNumber} from '../services/format';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

const HEIGHT = 120;
const MOST_WIDE_GAPS = 45;

/** `points` are {label, value | null}, oldest first. One is spelled out; a tap or the arrows pick it. */
const BarChart = ({
  label,
  points,
  max,
  color = colors.action,
  format = formatNumber,
  startAt = points.length - 1,
}) => {
  const {t} = useTranslation();
  const [picked, setPicked] = useState(null);
  if (points.length === 0) {
    return null;
  }
  const index = Math.min(picked ?? startAt, points.length - 1);
  const top = max ?? Math.max(1, ...points.map(point => point.value ?? 0));
  const describe = point =>
    `${point.label}: ${point.value === null ? '–' : format(point.value)}`;

  return (
    <View style={styles.chart}>
      <Text variant="small" tone="muted">
        {format(top)}
      </Text>
      <View
        accessible
        role="img"
        aria-label={`${label}. ${points.map(describe).join(', ')}`}
        style={[styles.bars, points.length > MOST_WIDE_GAPS && styles.dense]}>
        {points.map((point, place) => (
          <Pressable
            key={place}
            tabIndex={-1}
            accessible={false}
            style={[styles.slot, place === index && styles.picked]}
            onPress={() => setPicked(place)}>
            <View
              style={[
                styles.bar,
                {
                  backgroundColor: place === index ? colors.text : color,
                  height: Math.ceil(((point.value ?? 0) / top) * HEIGHT),
                },
              ]}
            />
          </Pressable>
        ))}
      </View>
      <Row spread>
        {[...new Set([points[0], points.at(-1)])].map((point, place) => (
          <Text key={place} variant="small" tone="muted">
            {point.label}
          </Text>
        ))}
      </Row>
      <View style={styles.readout}>
        <IconButton
          icon="chevron-left"
          label={t('common.earlier')}
          disabled={index === 0}
          onPress={() => setPicked(index - 1)}
        />
        <Text center variant="label" aria-live="polite" style={styles.value}>
          {describe(points[index])}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('common.later')}
          disabled={index === points.length - 1}
          onPress={() => setPicked(index + 1)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {gap: space.xs},
  bars: {
    flexDirection: 'row',
    gap: 2,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  dense: {gap: 1},
  slot: {
    flex: 1,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  picked: {backgroundColor: colors.page},
  bar: {
    width: '100%',
    maxWidth: 56,
    borderTopStartRadius: 4,
    borderTopEndRadius: 4,
  },
  readout: {flexDirection: 'row', alignItems: 'center'},
  value: {flex: 1},
});

export default BarChart;
