import {planRound, soonest, toIso} from '@exam-prep/core';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Panel,
  Screen,
  Text,
  useNow,
  useSettled,
} from '../../components';
import {formatDue} from '../../services/format';
import {useCollection} from '../../store/useCollection';
import CardActions from './CardActions';
import RatingTotals from './RatingTotals';

const outlookOf = (collection, deckId) => {
  const due = collection.dueCount(deckId).total;
  return {
    due,
    canGoOn: planRound(collection, deckId, toIso(Date.now())).length > 0,
    next: soonest(
      due > 0
        ? collection.dueCards(deckId, 'learning')
        : collection.cards(deckId),
    ),
  };
};

const headline = (due, rated, canGoOn) => {
  if (due === 0) {
    return 'allDone';
  }
  if (rated > 0) {
    return 'roundDone';
  }
  return canGoOn ? 'ready' : 'waiting';
};

/** The end of a round, or what Review says when no card is ready. */
const Summary = ({deckId, review: {turn, ratings, undo, startRound}}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const ready = useSettled(turn, ratings.length > 0 ? null : turn);
  const now = useNow(15_000);
  const {due, canGoOn, next} = useCollection(
    collection => outlookOf(collection, deckId),
    [deckId, now],
  );
  const seconds = Math.ceil(
    ratings.reduce((sum, entry) => sum + entry.spentMs, 0) / 1000,
  );
  const spent =
    seconds < 90
      ? t('time.seconds', {count: seconds})
      : t('time.minutes', {count: Math.round(seconds / 60)});
  const press = onPress => ({onPress, disabled: !ready, undimmed: true});

  return (
    <Screen
      title={<Text variant="label">{t('activity.review')}</Text>}
      actions={undo && <CardActions onUndo={undo} />}
      footer={
        <>
          {due > 0 && (
            <Button
              kind={canGoOn ? 'main' : 'second'}
              label={t(canGoOn ? 'review.nextRound' : 'review.now')}
              {...press(() => startRound(!canGoOn))}
            />
          )}
          <Button
            kind={canGoOn ? 'plain' : 'main'}
            label={t('common.done')}
            {...press(navigation.goBack)}
          />
        </>
      }>
      <Panel main>
        <Text center variant="heading">
          {t(`review.${headline(due, ratings.length, canGoOn)}`)}
        </Text>
        {due > 0 && <Text center>{t('review.stillDue', {n: due})}</Text>}
        {!canGoOn && next && (
          <Text center>{t('due.next', {when: formatDue(next.dueAt)})}</Text>
        )}
        {ratings.length > 0 && (
          <>
            <RatingTotals ratings={ratings} />
            <Text center tone="muted">
              {t('review.spent', {n: ratings.length, spent})}
            </Text>
          </>
        )}
      </Panel>
    </Screen>
  );
};

export default Summary;
