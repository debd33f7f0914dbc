import {byPosition} from '@exam-prep/core';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Loading, Screen} from '../../components';
import {loadShadowSessions} from '../../store/shadowSessions';
import {useDownloading} from '../../store/sync';
import {useCollection} from '../../store/useCollection';
import {GoneScreen} from '../deck-forms';
import ChooseDeck from './ChooseDeck';
import Player from './Player';

const PlayerScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const deckId = route.params?.deckId;
  const mode = route.params?.mode === 'auto' ? 'auto' : 'shadowing';
  const title = t(`activity.${mode}`);
  const {deck, cards} = useCollection(
    collection => ({
      deck: collection.deck(deckId),
      cards: deckId ? collection.cards(deckId).sort(byPosition) : [],
    }),
    [deckId],
  );
  const downloading = useDownloading();
  const [isLoaded, setLoaded] = useState(false);
  useEffect(() => {
    loadShadowSessions().then(() => setLoaded(true));
  }, []);

  if (!isLoaded || downloading) {
    return (
      <Screen title={title}>
        <Loading />
      </Screen>
    );
  }
  if (!deckId) {
    return <ChooseDeck title={title} />;
  }
  if (!deck) {
    return <GoneScreen />;
  }
  if (cards.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState title={t('deck.empty')}>
          <Button
            icon="plus"
            label={t('cardForm.add')}
            onPress={() => navigation.navigate('CardForm', {deckId})}
          />
        </EmptyState>
      </Screen>
    );
  }
  return <Player key={deckId + mode} {...{title, mode, deck, cards}} />;
};

export default PlayerScreen;
