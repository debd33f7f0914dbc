import {wordKey} from '@exam-prep/core/words';
import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import {colors, radius, space} from '../../config/theme';

/** One person of a tense. Given the `word` that stands in this row, it highlights that spelling. */
const ConjugationRow = ({row: {before, spellings, after}, word}) => {
  const isMarked = word !== null;
  // In the compound past, "allée" stands in the row that is spelt "allé(e)".
  const marked =
    isMarked &&
    (spellings.find(each => wordKey(each) === wordKey(word)) ?? spellings[0]);
  return (
    <View
      role="listitem"
      aria-current={isMarked}
      style={[styles.row, isMarked && styles.markedRow]}>
      <Text paragraph lang="fr">
        <Text tone="muted">{before}</Text>
        {spellings.map((spelling, index) => (
          <Fragment key={spelling}>
            {index > 0 && ' / '}
            {spelling === marked ? (
              <Text testID="tapped-form" tone="onAccent" style={styles.marked}>
                {spelling}
              </Text>
            ) : (
              spelling
            )}
            {after}
          </Fragment>
        ))}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  markedRow: {backgroundColor: colors.warningGround},
  marked: {
    backgroundColor: colors.brand,
    fontWeight: '600',
    textDecorationLine: 'underline',
  },
});

export default ConjugationRow;
