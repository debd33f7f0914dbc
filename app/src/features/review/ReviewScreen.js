import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton, Screen, Segments, Text, useSettled} from '../../components';
import {ratingColors} from '../../config/theme';
import {tap} from '../../services/haptics';
import {rememberActivity} from '../../store/activity';
import AnswerBar from './AnswerBar';
import Flashcard from './Flashcard';
import Summary from './Summary';
import SwipeToRate from './SwipeToRate';
import {useReview} from './useReview';
import {useReviewKeys} from './useReviewKeys';

const ReviewScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const deckId = route.params?.deckId;
  const review = useReview(deckId);
  const {card, deck, turn, revealed, ratings, total, reveal, undo} = review;
  const ready = useSettled(`${turn} ${revealed}`);
  useReviewKeys(review);

  useEffect(() => {
    rememberActivity({
      kind: 'review',
      route: 'Review',
      params: deckId && {deckId},
    });
  }, [deckId]);

  if (!card) {
    return (
      <Summary
        title={t('activity.review')}
        deckId={deckId}
        review={review}
        ready={ready}
      />
    );
  }
  const rate = rating => {
    tap();
    review.rate(rating);
  };
  const progress = t('review.progress', {n: ratings.length + 1, total});
  return (
    <Screen
      scroll={false}
      title={<Text variant="label">{progress}</Text>}
      actions={
        <>
          <IconButton
            icon="corner-up-left"
            label={t('review.undo')}
            disabled={!undo}
            onPress={undo}
          />
          <IconButton
            icon="edit-2"
            label={t('cardForm.edit')}
            onPress={() => navigation.navigate('CardForm', {cardId: card.id})}
          />
        </>
      }
      footer={
        <AnswerBar
          card={card}
          revealed={revealed}
          ready={ready}
          onReveal={reveal}
          onRate={rate}
        />
      }>
      <Segments
        label={progress}
        done={ratings.length}
        total={total}
        fills={ratings.map(({rating}) => ratingColors[rating])}
      />
      <SwipeToRate enabled={revealed} onRate={rate}>
        <Flashcard
          key={turn}
          card={card}
          deck={deck}
          revealed={revealed}
          onReveal={reveal}
        />
      </SwipeToRate>
    </Screen>
  );
};

export default ReviewScreen;
