import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {Tag} from '../../components';
import {ratingColors, space} from '../../config/theme';
import {useDirection} from '../../store/settings';

const DISTANCE = 100;

/** A swipe towards the Again button rates Again, and the other way Good. */
const SwipeToRate = ({enabled, onRate, children}) => {
  const {t} = useTranslation();
  const forward = useDirection() === 'rtl' ? -1 : 1;
  const [drag] = useState(() => new Animated.Value(0));
  const [leaning, setLeaning] = useState(null);

  const pan = useMemo(() => {
    const ratingAt = x =>
      Math.abs(x) < DISTANCE ? null : x * forward > 0 ? 'good' : 'again';
    return Gesture.Pan()
      .withTestId('swipe')
      .runOnJS(true)
      .enabled(enabled)
      .activeOffsetX([-20, 20])
      .failOffsetY([-20, 20])
      .onUpdate(({translationX}) => {
        drag.setValue(translationX);
        setLeaning(ratingAt(translationX));
      })
      .onEnd(
        ({translationX}, completed) =>
          completed && ratingAt(translationX) && onRate(ratingAt(translationX)),
      )
      .onFinalize(() => {
        drag.setValue(0);
        setLeaning(null);
      });
  }, [drag, enabled, forward, onRate]);
  const style = useMemo(() => {
    const rotate = drag.interpolate({
      inputRange: [-DISTANCE, DISTANCE],
      outputRange: ['-3deg', '3deg'],
    });

    return [styles.fill, {transform: [{translateX: drag}, {rotate}]}];
  }, [drag]);

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={style}>
        {children}
        {leaning && (
          <Animated.View style={styles.leaning}>
            <Tag label={t(`rating.${leaning}`)} color={ratingColors[leaning]} />
          </Animated.View>
        )}
      </Animated.View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  leaning: {position: 'absolute', top: space.lg, alignSelf: 'center'},
});

export default SwipeToRate;
