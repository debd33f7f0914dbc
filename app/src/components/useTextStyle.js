import {hasRtlLetters, textDirection} from '@exam-prep/core';
import {Platform} from 'react-native';
import {arabicFonts, type} from '../config/theme';
import {useDirection, useTextScale} from '../store/settings';

const ARABIC_DIGIT = /[٠-٩۰-۹]/;

const directionOf = (text, layout, isContent) => {
  // An interface sentence may open with a Latin name, such as CELPIP, and still be Persian.
  if (!isContent && layout === 'rtl' && hasRtlLetters(text)) {
    return 'rtl';
  }
  return textDirection(text) ?? layout;
};

const alignmentOf = (side, layout) => {
  // Phones mirror "left" in a right-to-left layout; browsers do not.
  const isLeft = Platform.OS === 'web' ? side === 'ltr' : side === layout;
  return isLeft ? 'left' : 'right';
};

/** (text, variant, isContent, isParagraph?) → {direction, style}: its size, typeface and own direction. */
export const useTextStyle = (text, variant, isContent, isParagraph) => {
  const scale = useTextScale();
  const layout = useDirection();
  const {size, weight} = type[variant];
  const direction = directionOf(text, layout, isContent);
  const isArabicScript = hasRtlLetters(text) || ARABIC_DIGIT.test(text);
  const fontSize = Math.round(size * scale);
  return {
    direction,
    style: {
      fontSize,
      lineHeight: Math.round(fontSize * (isArabicScript ? 1.55 : 1.3)),
      writingDirection: direction,
      textAlign: alignmentOf(isParagraph ? direction : layout, layout),
      ...(isArabicScript
        ? {
            fontFamily:
              weight === '400' ? arabicFonts.regular : arabicFonts.strong,
          }
        : {fontWeight: weight}),
    },
  };
};
