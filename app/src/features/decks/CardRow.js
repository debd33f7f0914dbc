import {OFTEN_FORGOTTEN_LAPSES} from '@exam-prep/core/search';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon, Touchable} from '../../components';
import {colors, radius, shadow, space} from '../../config/theme';
import {formatDue, listText} from '../../services/format';
import {useLargeText} from '../../store/settings';
import CardFace from './CardFace';

/** While cards are being selected, `selected` is true or false and the row is a checkbox. */
const CardRow = ({
  card,
  deck,
  withDeckName,
  selected,
  onPress,
  onLongPress,
}) => {
  const {t} = useTranslation();
  const isLarge = useLargeText();
  const isCheckbox = selected !== undefined;
  const notes = [
    withDeckName && deck.name,
    t('due.next', {when: formatDue(card.dueAt)}),
    card.lapses >= OFTEN_FORGOTTEN_LAPSES &&
      t('browse.lapses', {count: card.lapses}),
  ];
  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={selected}
      style={[
        styles.row,
        !isLarge && styles.beside,
        selected && styles.selected,
      ]}
      onPress={() => onPress(card)}
      onLongPress={() => onLongPress(card)}>
      {isCheckbox && (
        <Icon
          name={selected ? 'check-square' : 'square'}
          tone={selected ? 'link' : 'muted'}
        />
      )}
      <CardFace card={card} deck={deck} note={listText(notes)} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    paddingHorizontal: space.lg - 2,
    paddingVertical: space.md - 2,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.panel,
    backgroundColor: colors.panel,
    ...shadow,
  },
  beside: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  selected: {borderColor: colors.action},
});

export default memo(CardRow);
