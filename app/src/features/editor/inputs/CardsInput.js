import {frontKey} from '@exam-prep/core';
import {useCallback, useMemo} from 'react';
import {CardImporter} from '../../import';
import ListInput from './ListInput';

const CardsInput = props => {
  const {parent: deck, value: cards, onChange} = props;
  const fronts = useMemo(
    () => new Set(cards.map(card => frontKey(card.front))),
    [cards],
  );
  const isKnown = useCallback(
    card => fronts.has(frontKey(card.front)),
    [fronts],
  );
  const add = more =>
    onChange([
      ...cards,
      ...more.map(({front, back, example}) => ({front, back, example})),
    ]);
  return (
    <>
      <ListInput {...props} />
      <CardImporter
        frontLang={deck.targetLang}
        backLang={deck.lang}
        isKnown={isKnown}
        onCards={add}
      />
    </>
  );
};

export default CardsInput;
