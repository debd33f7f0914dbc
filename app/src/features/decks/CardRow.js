import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Text, Touchable} from '../../components';
import {colors, radius, shadow, space} from '../../config/theme';
import {formatDue} from '../../services/format';

const CardRow = ({card, deck, onPress}) => {
  const {t} = useTranslation();
  return (
    <Touchable style={styles.row} onPress={() => onPress(card)}>
      <Text variant="label" lang={deck.frontLang} numberOfLines={3}>
        {card.front}
      </Text>
      <Text lang={deck.backLang} numberOfLines={3}>
        {card.back}
      </Text>
      <Text variant="small" tone="muted">
        {t('due.next', {when: formatDue(card.dueAt)})}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: 2,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.panel,
    ...shadow,
  },
});

export default memo(CardRow);
