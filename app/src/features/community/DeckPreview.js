import {addCommunityDeck, copyOf} from '@exam-prep/core/community';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Notice,
  Panel,
  Row,
  Sheet,
  Text,
  useTask,
} from '../../components';
import {colors, space} from '../../config/theme';
import {commit, getCollection} from '../../store/collection';

const MOST_SHOWN = 30;

const DeckPreview = ({deck, added, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {name, lang, targetLang, cards} = deck;
  const open = useTask(async route => {
    await commit(addCommunityDeck(deck));
    onClose();
    navigation.navigate(route, {deckId: copyOf(getCollection(), deck).id});
  });

  return (
    <Sheet
      title={name}
      titleLang={lang}
      onClose={onClose}
      footer={
        <>
          <Notice error={open.error} />
          <Button
            busy={open.busy}
            label={t(added ? 'community.open' : 'community.add')}
            onPress={() => open.run(added ? 'Deck' : 'Review')}
          />
        </>
      }>
      {added && <Notice kind="success" text={t('community.alreadyAdded')} />}
      <Text tone="muted">{t('common.cards', {count: cards.length})}</Text>
      <Panel>
        {cards.slice(0, MOST_SHOWN).map(({front, back}, index) => (
          <Row key={front} spread style={index > 0 && styles.ruled}>
            <Text variant="label" lang={targetLang}>
              {front}
            </Text>
            <Text tone="muted" lang={lang}>
              {back}
            </Text>
          </Row>
        ))}
        {cards.length > MOST_SHOWN && (
          <Text center tone="muted">
            {t('community.more', {n: cards.length - MOST_SHOWN})}
          </Text>
        )}
      </Panel>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  ruled: {paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line},
});

export default DeckPreview;
