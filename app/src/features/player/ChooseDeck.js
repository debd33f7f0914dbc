import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Screen} from '../../components';
import {useCollection} from '../../store/useCollection';
import {DeckPicker} from '../deck-forms';

const ChooseDeck = ({title}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasDecks = useCollection(collection => collection.decks().length > 0);
  const [isPicking, setPicking] = useState(true);

  return (
    <Screen title={title}>
      <EmptyState
        icon="headphones"
        title={t(hasDecks ? 'player.pitch' : 'study.emptyTitle')}
        text={!hasDecks && t('study.emptyText')}>
        <Button
          label={t(hasDecks ? 'deckForm.choose' : 'home.addWords')}
          onPress={() =>
            hasDecks
              ? setPicking(true)
              : navigation.popTo('Tabs', {screen: 'Study'})
          }
        />
      </EmptyState>
      {hasDecks && isPicking && (
        <DeckPicker
          onPick={deckId => navigation.setParams({deckId})}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
};

export default ChooseDeck;
