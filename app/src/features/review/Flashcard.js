import {compareAnswer} from '@exam-prep/core/answers';
import {useEffect, useState} from 'react';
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
import {useCardLayout} from './useCardLayout';

/** The question, and once revealed the answer. A deck that asks for typing starts from the meaning. */
const Flashcard = ({card, deck, turn, revealed, onReveal}) => {
  const {t} = useTranslation();
  const layout = useCardLayout(turn, revealed);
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

  return (
    <View style={styles.card}>
      <ScrollView
        {...layout.scrollProps}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={styles.face}
          onPress={deck.typeAnswer ? undefined : onReveal}>
          <View
            style={[styles.half, styles.grow]}
            onLayout={layout.onQuestionLayout}>
            <CardSide {...question} />
          </View>
          {revealed ? (
            <View
              key="answer"
              style={[styles.half, styles.answer, layout.lowerHalfStyle]}>
              <View style={styles.stack} onLayout={layout.onAnswerLayout}>
                <CardSide {...answer} />
                {Boolean(typed.trim()) && (
                  <AnswerDifference
                    comparison={compareAnswer(typed, card.front)}
                    lang={deck.frontLang}
                  />
                )}
              </View>
              {Boolean(card.example) && (
                <Text center tone="muted" lang={deck.frontLang}>
                  {card.example}
                </Text>
              )}
            </View>
          ) : (
            <View style={[styles.half, layout.lowerHalfStyle]}>
              {deck.typeAnswer && (
                <Field
                  autoFocus
                  hideLabel
                  label={t('review.typeWord')}
                  placeholder={t('review.typeWord')}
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
  half: {justifyContent: 'center', gap: space.md, paddingVertical: space.md},
  stack: {gap: space.md},
  answer: {borderTopWidth: 1, borderColor: colors.line},
});

export default Flashcard;
