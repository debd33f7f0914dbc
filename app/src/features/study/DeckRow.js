import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, Row, Tag, Text} from '../../components';
import {colors} from '../../config/theme';

const DeckRow = ({deck, cards, due}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={deck.name}
      lang={deck.frontLang}
      onPress={() => navigation.navigate('Deck', {deckId: deck.id})}>
      <Row>
        <Text variant="small" tone="muted">
          {t('common.cards', {count: cards})}
        </Text>
        <Tag
          color={due > 0 ? colors.yellow : undefined}
          label={t('due.short', {n: due})}
        />
      </Row>
    </ListRow>
  );
};

export default memo(DeckRow);
