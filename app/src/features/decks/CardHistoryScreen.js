import {reviewsByCard} from '@exam-prep/core/backup';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  List,
  Loading,
  Notice,
  Panel,
  Row,
  Screen,
  Tag,
  useTask,
} from '../../components';
import {formatDue, formatNumber} from '../../services/format';
import {readHistory} from '../../store/collection';
import {useCollection} from '../../store/useCollection';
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
  const [reviews, setReviews] = useState(null);
  const load = useTask(async () => {
    const own = await readHistory(cardId);
    setReviews(reviewsByCard(own).get(cardId) ?? []);
  });
  useEffect(() => {
    load.run();
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [cardId, card?.scheduleId]);

  if (!card) {
    return <GoneScreen />;
  }
  const waiting = load.error ? (
    <Notice error={load.error}>
      <Button kind="plain" label={t('common.retry')} onPress={load.run} />
    </Notice>
  ) : (
    <Loading />
  );
  return (
    <Screen scroll={false} title={t('history.title')}>
      <List
        tabIndex={0}
        data={reviews}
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
          reviews ? (
            <EmptyState
              icon="clock"
              title={t('history.empty')}
              text={t('history.emptyText')}
            />
          ) : (
            waiting
          )
        }
      />
    </Screen>
  );
};

export default CardHistoryScreen;
