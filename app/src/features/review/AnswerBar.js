import {RATINGS, schedule} from '@exam-prep/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {Text, Touchable} from '../../components';
import {
  colors,
  radius,
  ratingColors,
  shadow,
  size,
  space,
} from '../../config/theme';
import {formatInterval} from '../../services/format';
import {useTextScale} from '../../store/settings';

const FOUR_ACROSS_WIDTH = 340;

/** The four ratings keep their place while hidden, and Show answer covers exactly that space. */
const AnswerBar = ({card, revealed, ready, onReveal, onRate}) => {
  const {t} = useTranslation();
  const scale = useTextScale();
  const isGrid =
    useWindowDimensions().width / scale < FOUR_ACROSS_WIDTH || scale >= 1.8;
  const now = new Date();

  return (
    <View>
      <View
        aria-hidden={!revealed}
        style={[
          styles.ratings,
          isGrid && styles.grid,
          !revealed && styles.hidden,
        ]}>
        {RATINGS.map(rating => {
          const name = t(`rating.${rating}`);
          const interval = revealed
            ? formatInterval(schedule(card, rating, now).intervalDays)
            : name;
          return (
            <Touchable
              undimmed
              key={rating}
              aria-label={`${name}, ${interval}`}
              disabled={!revealed || !ready}
              style={[
                styles.button,
                isGrid ? styles.half : styles.quarter,
                {backgroundColor: ratingColors[rating]},
              ]}
              onPress={() => onRate(rating)}>
              <Text center variant="label" tone="onAccent" numberOfLines={1}>
                {name}
              </Text>
              <Text center variant="small" tone="onAccent" numberOfLines={1}>
                {interval}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {!revealed && (
        <Touchable
          undimmed
          disabled={!ready}
          style={[styles.button, styles.reveal]}
          onPress={onReveal}>
          <Text center variant="button" tone="onAccent">
            {t('review.showAnswer')}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  ratings: {flexDirection: 'row', gap: 6},
  grid: {flexWrap: 'wrap'},
  hidden: {opacity: 0},
  button: {
    minHeight: size.button + space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.button,
    ...shadow,
  },
  quarter: {flex: 1},
  half: {flexGrow: 1, width: '45%'},
  reveal: {...StyleSheet.absoluteFillObject, backgroundColor: colors.action},
});

export default AnswerBar;
