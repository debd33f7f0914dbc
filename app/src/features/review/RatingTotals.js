import {RATINGS} from '@exam-prep/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Row, Text} from '../../components';
import {radius, ratingColors, space} from '../../config/theme';
import {formatNumber} from '../../services/format';
import {useTextScale} from '../../store/settings';

const RatingTotals = ({ratings}) => {
  const {t} = useTranslation();
  const flexBasis = useTextScale() > 1.6 ? '100%' : '40%';
  return (
    <Row>
      {RATINGS.map(rating => (
        <View
          key={rating}
          accessible
          testID={`total-${rating}`}
          style={[
            styles.total,
            {flexBasis, backgroundColor: ratingColors[rating]},
          ]}>
          <Text variant="label" tone="onAccent">
            {t(`rating.${rating}`)}
          </Text>
          <Text variant="label" tone="onAccent">
            {formatNumber(
              ratings.filter(entry => entry.rating === rating).length,
            )}
          </Text>
        </View>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  total: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: space.md,
    borderRadius: radius.button,
    borderBottomStartRadius: 0,
  },
});

export default RatingTotals;
