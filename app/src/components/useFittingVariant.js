import {useWindowDimensions} from 'react-native';
import {size, space, type} from '../config/theme';
import {useTextScale} from '../store/settings';

// In ems.
const LETTER_WIDTH = 0.55;
const LINE_HEIGHT = 1.3;

// Leaves room for the card's other side.
const SHARE_OF_WINDOW = 0.16;

/** (a card's text) → the largest Text variant in which it is a few lines, with no word broken. */
export const useFittingVariant = text => {
  const scale = useTextScale();
  const {width, height} = useWindowDimensions();
  const lineWidth = Math.min(width, size.column) - 4 * space.lg;
  const longestWord = Math.max(...text.split(/\s+/).map(word => word.length));

  const fits = variant => {
    const em = type[variant].size * scale;
    const lettersInLine = lineWidth / (em * LETTER_WIDTH);
    const lines = Math.ceil(text.length / lettersInLine);
    return (
      longestWord <= lettersInLine &&
      lines * em * LINE_HEIGHT <= height * SHARE_OF_WINDOW
    );
  };
  return ['card', 'phrase'].find(fits) ?? 'label';
};
