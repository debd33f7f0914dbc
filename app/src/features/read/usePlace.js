import {useCallback, useRef, useState} from 'react';
import {places, rememberPlace} from './places';

// A paragraph with less than this left on the screen has been read.
const SLIVER = 40;

/** (story) → {place, scroller, onParagraphLayout(index, y)}: returns to where the learner was, then follows them. */
export const usePlace = ({id, paragraphs}) => {
  const [place, setPlace] = useState(0);
  const ref = useRef(null);
  const tops = useRef([]);
  const stage = useRef('measuring');
  const count = paragraphs.length;

  const onParagraphLayout = useCallback(
    async (index, y) => {
      tops.current[index] = y;
      if (
        stage.current !== 'measuring' ||
        Object.keys(tops.current).length < count
      ) {
        return;
      }
      stage.current = 'returning';
      await places.loaded();
      const paragraph = Math.min(places.get()[id]?.paragraph ?? 0, count - 1);
      if (paragraph > 0) {
        ref.current?.scrollTo({y: tops.current[paragraph], animated: false});
      }
      setPlace(paragraph);
      rememberPlace(id, {paragraph});
      stage.current = 'following';
    },
    [id, count],
  );

  const onScroll = ({nativeEvent: {contentOffset}}) => {
    const passed = tops.current.filter(top => top <= contentOffset.y + SLIVER);
    const paragraph = Math.max(0, passed.length - 1);
    if (stage.current === 'following' && paragraph !== place) {
      setPlace(paragraph);
      rememberPlace(id, {paragraph});
    }
  };
  return {
    place,
    scroller: {ref, onScroll, scrollEventThrottle: 100},
    onParagraphLayout,
  };
};
