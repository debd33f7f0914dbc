import {compareAnswer} from '@exam-prep/core/answers';
import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AccessibilityInfo,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {AnswerDifference, Field, Text} from '../../components';
import {colors, radius, shadow, space} from '../../config/theme';
import CardSide from './CardSide';

/** The question, and once revealed the answer. A deck that asks for typing starts from the meaning. */
const Flashcard = ({card, deck, turn, revealed, onReveal}) => {
  const {t} = useTranslation();
  const scroller = useRef(null);
  const height = useRef(0);
  const scrolled = useRef(false);
  const [attempt, setAttempt] = useState(null);
  const typed = attempt?.turn === turn ? attempt.text : '';
  const front = {
    text: card.front,
    lang: deck.frontLang,
    speakLabel: t('review.speakFront'),
    testID: 'card-front',
  };
  const back = {
    text: card.back,
    lang: deck.backLang,
    speakLabel: t('review.speakBack'),
    testID: 'card-back',
  };
  const [question, answer] = deck.typeAnswer ? [back, front] : [front, back];

  const announced = revealed ? answer.text : question.text;
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(announced),
    [announced],
  );

  // One card follows another in the same views, which is quicker than building them again.
  useLayoutEffect(() => {
    if (scrolled.current) {
      scrolled.current = false;
      scroller.current.scrollTo({y: 0, animated: false});
    }
  }, [turn]);

  const bringIntoView = ({nativeEvent: {layout}}) => {
    const hidden = layout.y + layout.height - height.current;
    if (hidden > 0) {
      scrolled.current = true;
      scroller.current?.scrollTo({
        y: Math.min(layout.y, hidden),
        animated: false,
      });
    }
  };

  return (
    <View
      style={styles.card}
      onLayout={({nativeEvent}) =>
        (height.current = nativeEvent.layout.height)
      }>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        onScroll={() => (scrolled.current = true)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={styles.face}
          onPress={deck.typeAnswer ? undefined : onReveal}>
          <View style={styles.half}>
            <CardSide {...question} />
          </View>
          {revealed ? (
            <View
              key="answer"
              style={[styles.half, styles.answer]}
              onLayout={bringIntoView}>
              <CardSide {...answer} />
              {Boolean(typed.trim()) && (
                <AnswerDifference
                  comparison={compareAnswer(typed, card.front)}
                  lang={deck.frontLang}
                />
              )}
              {Boolean(card.example) && (
                <Text center tone="muted" lang={deck.frontLang}>
                  {card.example}
                </Text>
              )}
            </View>
          ) : (
            <View style={styles.half}>
              {deck.typeAnswer && (
                <Field
                  autoFocus
                  label={t('review.typeWord')}
                  autoCapitalize="none"
                  autoCorrect={false}
                  spellCheck={false}
                  value={typed}
                  onChangeText={text => setAttempt({turn, text})}
                  onSubmitEditing={onReveal}
                />
              )}
            </View>
          )}
        </Pressable>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.main,
    backgroundColor: colors.panel,
    ...shadow,
  },
  grow: {flexGrow: 1},
  face: {flexGrow: 1, paddingHorizontal: space.lg},
  // Each half is at least half the card, so the question stays put when the answer appears.
  half: {
    flexGrow: 1,
    minHeight: '50%',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.lg,
  },
  answer: {borderTopWidth: 1, borderColor: colors.line},
});

export default Flashcard;
