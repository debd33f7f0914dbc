import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {Text, Touchable, useSettled} from '../../components';
import {colors, radius, shadow, size, space} from '../../config/theme';
import RatingButtons from './RatingButtons';

/**
 * The four ratings keep their place while hidden, and Show answer covers exactly that space.
 * While the learner is `typing`, the keyboard needs it more.
 */
const AnswerBar = ({card, turn, revealed, typing, onReveal, onRate}) => {
  const {t} = useTranslation();
  // Only a sitting's first card follows no button in this place.
  const ready = useSettled(`${turn} ${revealed}`, '1 false');
  const rate = useLatestCallback(rating => revealed && ready && onRate(rating));
  // Hidden buttons are redrawn only once the next card has been painted.
  const drawn = useRef(null);
  if (revealed || ready || !drawn.current) {
    drawn.current = {card, enabled: revealed && ready};
  }

  return (
    <View>
      <View
        aria-hidden={!revealed}
        style={[!revealed && styles.hidden, typing && styles.gone]}>
        <RatingButtons {...drawn.current} onRate={rate} />
      </View>
      {!revealed && (
        <Touchable
          undimmed
          disabled={!ready}
          style={[styles.reveal, !typing && StyleSheet.absoluteFill]}
          onPress={onReveal}>
          <Text center variant="button" tone="onAccent">
            {t('review.showAnswer')}
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  hidden: {opacity: 0},
  gone: {display: 'none'},
  reveal: {
    minHeight: size.button + space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.action,
    ...shadow,
  },
});

export default AnswerBar;
