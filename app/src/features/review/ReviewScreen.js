import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import {Screen, Segments, Text} from '../../components';
import {ratingColors} from '../../config/theme';
import {tap} from '../../services/haptics';
import {rememberActivity} from '../../store/activity';
import AnswerBar from './AnswerBar';
import CardActions from './CardActions';
import Flashcard from './Flashcard';
import KeyHint from './KeyHint';
import Summary from './Summary';
import SwipeToRate from './SwipeToRate';
import {useReview} from './useReview';
import {useReviewKeys} from './useReviewKeys';

const ReviewScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const deckId = route.params?.deckId;
  const review = useReview(deckId);
  const {card, deck, turn, revealed, ratings, total, reveal, undo} = review;
  useReviewKeys(review);
  const edit = useLatestCallback(() =>
    navigation.navigate('CardForm', {cardId: card.id}),
  );
  const rate = useLatestCallback(rating => {
    tap();
    review.rate(rating);
  });

  useEffect(() => {
    rememberActivity({
      kind: 'review',
      route: 'Review',
      params: deckId && {deckId},
    });
  }, [deckId]);

  if (!card) {
    return <Summary deckId={deckId} review={review} />;
  }
  const progress = t('review.progress', {n: ratings.length + 1, total});
  return (
    <Screen
      scroll={false}
      title={<Text variant="label">{progress}</Text>}
      actions={<CardActions onUndo={undo} onEdit={edit} />}
      footer={
        <>
          <AnswerBar
            card={card}
            revealed={revealed}
            turn={turn}
            typing={deck.typeAnswer && !revealed}
            onReveal={reveal}
            onRate={rate}
          />
          <KeyHint />
        </>
      }>
      <Segments
        label={progress}
        done={ratings.length}
        total={total}
        fills={ratings.map(({rating}) => ratingColors[rating])}
      />
      <SwipeToRate enabled={revealed} onRate={rate}>
        <Flashcard
          turn={turn}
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
