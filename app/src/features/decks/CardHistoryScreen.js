import {reviewsByCard} from '@exam-prep/core/backup';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  List,
  Panel,
  Remote,
  Row,
  Screen,
  Tag,
} from '../../components';
import {formatDue, formatNumber} from '../../services/format';
import {readHistory} from '../../store/collection';
import {useCollection} from '../../store/useCollection';
import {useRemote} from '../../store/useRemote';
import {GoneScreen} from '../deck-forms';
import CardFace from './CardFace';
import ReviewRow from './ReviewRow';

/** A card's schedule, and its reviews from oldest to newest. */
const CardHistoryScreen = ({route}) => {
  const {t} = useTranslation();
  const cardId = route.params?.cardId;
  const card = useCollection(collection => collection.card(cardId), [cardId]);
  const deck = useCollection(
    collection => collection.deck(card?.deckId),
    [card],
  );
  const history = useRemote(
    `${cardId}/${card?.scheduleId}`,
    () => readHistory(cardId),
    {keep: false},
  );

  if (!card) {
    return <GoneScreen />;
  }
  return (
    <Screen scroll={false} title={t('history.title')}>
      <List
        tabIndex={0}
        data={reviewsByCard(history.data ?? []).get(cardId)}
        renderItem={({item}) => <ReviewRow review={item} />}
        header={
          <Panel>
            <CardFace
              card={card}
              deck={deck}
              note={t('due.next', {when: formatDue(card.dueAt)})}
            />
            {card.reps > 0 && (
              <Row>
                <Tag
                  label={t('history.ease', {ease: formatNumber(card.ease)})}
                />
                {card.lapses > 0 && (
                  <Tag label={t('browse.lapses', {count: card.lapses})} />
                )}
              </Row>
            )}
          </Panel>
        }
        empty={
          <Remote state={history}>
            {() => (
              <EmptyState
                icon="clock"
                title={t('history.empty')}
                text={t('history.emptyText')}
              />
            )}
          </Remote>
        }
      />
    </Screen>
  );
};

export default CardHistoryScreen;
