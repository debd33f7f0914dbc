import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Button, Notice, useTask} from '../../components';
import {space} from '../../config/theme';
import Turn from './Turn';
import {loadEarlier} from './chat';

// Several screens' worth. Drawing a whole page of replies would delay the opening.
const TURNS_AT_FIRST = 4;

const Transcript = ({turns, hasEarlier}) => {
  const {t} = useTranslation();
  const earlier = useTask(loadEarlier);
  const scroller = useRef(null);
  const shown = useRef(null);
  const [firstId, setFirstId] = useState(turns.at(-TURNS_AT_FIRST)?.asked.id);
  const foldedCount = Math.max(
    0,
    turns.findIndex(turn => turn.asked.id === firstId),
  );
  const showEarlier = () => {
    setFirstId(null);
    return foldedCount === 0 && earlier.run();
  };

  // To the top of the newest turn, and not to the end, so that a long reply is read from its start.
  const follow = (turn, {y}) => {
    const stage = `${turn.asked.id} ${turn.reply?.id}`;
    if (turn === turns.at(-1) && (!turn.reply || stage !== shown.current)) {
      shown.current = stage;
      requestAnimationFrame(() =>
        scroller.current?.scrollTo({y, animated: false}),
      );
    }
  };

  return (
    <ScrollView
      ref={scroller}
      role="log"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}>
      {(hasEarlier || foldedCount > 0) && (
        <Button
          kind="quiet"
          label={t('assistant.earlier')}
          busy={earlier.busy}
          onPress={showEarlier}
        />
      )}
      <Notice error={earlier.error} />
      {turns.slice(foldedCount).map(turn => (
        <View
          key={turn.asked.id}
          onLayout={event => follow(turn, event.nativeEvent.layout)}>
          <Turn {...turn} />
        </View>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: {marginHorizontal: -space.lg},
  content: {
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});

export default Transcript;
