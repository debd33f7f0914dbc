import {languageName} from '@exam-prep/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Choice, LanguageSelect, List, Remote, Screen} from '../../components';
import {getCommunityDecks} from '../../services/api/community';
import {useCollection} from '../../store/useCollection';
import {useRemote} from '../../store/useRemote';
import {suggestedLanguages} from '../deck-forms';
import CommunityDeckRow from './CommunityDeckRow';
import DeckPreview from './DeckPreview';
import NoDecks from './NoDecks';

const CommunityDecksScreen = () => {
  const {t, i18n} = useTranslation();
  const [suggested] = useState(suggestedLanguages);
  const [lang, setLang] = useState(suggested.backLang);
  const [wanted, setWanted] = useState(suggested.frontLang);
  const [previewed, setPreviewed] = useState(null);
  const remote = useRemote(`community-decks/${lang}`, () =>
    getCommunityDecks(lang),
  );
  const copies = useCollection(
    collection =>
      new Set(collection.decks().map(deck => deck.sourceCommunityId)),
  );

  const decks = remote.data?.decks ?? [];
  const isSuggested = code => Number(code === suggested.frontLang);
  const targets = [...new Set(decks.map(deck => deck.targetLang))].sort(
    (a, b) => isSuggested(b) - isSuggested(a),
  );
  const target = targets.includes(wanted) ? wanted : targets[0];

  return (
    <Screen scroll={false} title={t('community.title')}>
      <List
        data={decks.filter(deck => deck.targetLang === target)}
        extraData={copies}
        renderItem={({item}) => (
          <CommunityDeckRow
            deck={item}
            added={copies.has(item.id)}
            onPress={() => setPreviewed(item)}
          />
        )}
        header={
          <>
            <LanguageSelect
              label={t('community.lang')}
              value={lang}
              onChange={setLang}
            />
            {targets.length > 1 && (
              <Choice
                label={t('community.target')}
                options={targets.map(code => ({
                  value: code,
                  label: languageName(code, i18n.language),
                }))}
                value={target}
                onChange={setWanted}
              />
            )}
          </>
        }
        empty={
          <Remote state={remote}>
            {({langs}) => (
              <NoDecks lang={lang} langs={langs} onPick={setLang} />
            )}
          </Remote>
        }
      />
      {previewed && (
        <DeckPreview
          deck={previewed}
          added={copies.has(previewed.id)}
          onClose={() => setPreviewed(null)}
        />
      )}
    </Screen>
  );
};

export default CommunityDecksScreen;
