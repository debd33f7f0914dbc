import {useLayoutEffect, useRef, useState} from 'react';
import {space} from '../../config/theme';

/** Keeps the question where it is when the answer appears, and scrolls only to bring the answer into view. */
export const useCardLayout = (turn, revealed) => {
  const scroller = useRef(null);
  const scrolled = useRef(false);
  const [height, setHeight] = useState(0);
  const measured = useRef({question: 0, answer: 0});

  // One card follows another in the same views, which is quicker than building them again.
  useLayoutEffect(() => {
    measured.current.answer = 0;
    if (scrolled.current) {
      scrolled.current = false;
      scroller.current.scrollTo({y: 0, animated: false});
    }
  }, [turn]);

  const showAnswer = () => {
    const {question, answer} = measured.current;
    const hidden = question + answer + space.md - height;
    if (answer > 0 && (hidden > 0 || scrolled.current)) {
      scrolled.current = true;
      scroller.current?.scrollTo({
        y: Math.max(0, Math.min(question, hidden)),
        animated: false,
      });
    }
  };
  // The card grows as the keyboard closes.
  useLayoutEffect(showAnswer, [height]);

  const onQuestionLayout = ({nativeEvent: {layout}}) => {
    measured.current.question = layout.height;
    showAnswer();
  };
  const onAnswerLayout = ({nativeEvent: {layout}}) => {
    measured.current.answer = layout.y + layout.height;
    showAnswer();
  };

  // In points once known: in a phone's scroll view, a percentage can push the answer out of reach.
  const lowerHalf = revealed
    ? Math.max(0, height - measured.current.question)
    : height / 2;
  return {
    scrollProps: {
      ref: scroller,
      onScroll: () => (scrolled.current = true),
      onLayout: ({nativeEvent}) => setHeight(nativeEvent.layout.height),
    },
    lowerHalfStyle: {minHeight: height > 0 ? lowerHalf : '50%'},
    onQuestionLayout,
    onAnswerLayout,
  };
};
