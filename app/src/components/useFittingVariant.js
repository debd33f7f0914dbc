import {useTextScale} from '../store/settings';

/** (a card's text) → a Text variant: large for a word, smaller for a sentence or a word that would break. */
export const useFittingVariant = text => {
  const scale = useTextScale();
  const widest =
    scale * Math.max(...text.split(/\s+/).map(word => word.length));
  if (text.length * scale ** 2 <= 36 && widest <= 14) {
    return 'card';
  }
  return text.length * scale ** 2 <= 150 && widest <= 21 ? 'phrase' : 'label';
};
