import {RATINGS, schedule} from '@exam-prep/core';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {Text, Touchable} from '../../components';
import {radius, ratingColors, shadow, size, space} from '../../config/theme';
import {formatInterval} from '../../services/format';
import {useDirection, useTextScale} from '../../store/settings';

const FOUR_ACROSS_WIDTH = 340;

const RatingButtons = ({card, enabled, onRate}) => {
  const {t} = useTranslation();
  const scale = useTextScale();
  const width = Math.min(useWindowDimensions().width, size.column);
  const isGrid = width / scale < FOUR_ACROSS_WIDTH;
  // Arabic script's tall lines would leave a gap between the two, and less room for the card.
  const closer = useDirection() === 'rtl' && {marginTop: -space.sm * scale};
  const now = new Date();

  return (
    <View style={[styles.ratings, isGrid && styles.grid]}>
      {RATINGS.map(rating => {
        const name = t(`rating.${rating}`);
        const interval = formatInterval(
          schedule(card, rating, now).intervalDays,
        );
        return (
          <Touchable
            undimmed
            key={rating}
            aria-label={`${name}, ${interval}`}
            disabled={!enabled}
            style={[
              styles.button,
              isGrid ? styles.half : styles.quarter,
              {backgroundColor: ratingColors[rating]},
            ]}
            onPress={() => onRate(rating)}>
            <Text center variant="label" tone="onAccent" numberOfLines={1}>
              {name}
            </Text>
            <Text
              center
              variant="small"
              tone="onAccent"
              numberOfLines={1}
              style={closer}>
              {interval}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  ratings: {flexDirection: 'row', gap: 6},
  grid: {flexWrap: 'wrap'},
  button: {
    borderRadius: radius.button,
    ...shadow,
  },
  quarter: {flex: 1, minHeight: size.button + space.sm},
  half: {flexGrow: 1, width: '45%', minHeight: size.button},
});

export default memo(RatingButtons);
