import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Notice, Panel, Text, useTask} from '../../components';
import {getCollection} from '../../store/collection';
import {syncNow, useSync} from '../../store/sync';

const DeckReply = ({lang, sample, actions: [{payload}]}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {deckId, name, cardCount, isNew} = payload;
  const isHere = () => Boolean(getCollection().deck(deckId));
  // The deck was made on the server, so this device may not have it yet.
  const open = useTask(async () => {
    if (!isHere()) {
      await syncNow();
    }
    if (!isHere()) {
      throw useSync.getState().error ?? {code: 'not_found'};
    }
    navigation.navigate('Deck', {deckId});
  });
  return (
    <>
      <Text>{t(isNew ? 'assistant.deckMade' : 'assistant.deckKnown')}</Text>
      <Panel inset>
        <Text variant="label">{name}</Text>
        <Text variant="small" tone="muted">
          {t('common.cards', {count: cardCount})}
        </Text>
        <Text paragraph variant="small" lang={lang}>
          {sample.join(' · ')}
        </Text>
        <Notice error={open.error} />
        <Button
          label={t('assistant.openDeck')}
          busy={open.busy}
          onPress={open.run}
        />
      </Panel>
    </>
  );
};

export default DeckReply;
