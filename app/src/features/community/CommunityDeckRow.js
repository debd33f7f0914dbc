import {useTranslation} from 'react-i18next';
import {ListRow, Row, Tag, Text} from '../../components';
import {colors} from '../../config/theme';

const CommunityDeckRow = ({deck, added, onPress}) => {
  const {t} = useTranslation();
  return (
    <ListRow title={deck.name} lang={deck.lang} onPress={onPress}>
      <Row>
        <Text variant="small" tone="muted">
          {t('common.cards', {count: deck.cards.length})}
        </Text>
        {added && <Tag color={colors.green} label={t('community.added')} />}
      </Row>
    </ListRow>
  );
};

export default CommunityDeckRow;
