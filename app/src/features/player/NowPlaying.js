import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {Panel, Row, Segments, Text, useFittingVariant} from '../../components';
import {colors, radius, space} from '../../config/theme';
import {progressLabel} from './labels';

/** The card that is being read, with the side that is being spoken marked. */
const NowPlaying = ({playback}) => {
  const {t} = useTranslation();
  const state = useStore(playback.store);
  const {deck, step, status, repeat, settings} = state;
  const {front, back} = state.cards[state.index];
  const fitting = useFittingVariant(front);
  const side = (name, text, lang, variant) => (
    <View
      style={[
        styles.side,
        status === 'playing' && step === name && styles.spoken,
      ]}>
      <Text center testID={`player-${name}`} variant={variant} lang={lang}>
        {text}
      </Text>
    </View>
  );

  return (
    <Panel main>
      <Row spread>
        <Text variant="small" tone="muted" lang={deck.frontLang}>
          {deck.name}
        </Text>
        <Text variant="small" tone="muted">
          {progressLabel(state)}
        </Text>
      </Row>
      <View style={styles.sides}>
        {side('word', front, deck.frontLang, fitting)}
        {side('meaning', back, deck.backLang, 'body')}
      </View>
      <Segments
        label={t('player.repeats')}
        total={settings.repeats}
        done={status === 'ready' ? 0 : Math.min(repeat + 1, settings.repeats)}
      />
    </Panel>
  );
};

const styles = StyleSheet.create({
  // Tall enough for most cards, so that the settings below stay under the finger.
  sides: {minHeight: 132, justifyContent: 'center'},
  side: {paddingVertical: space.xs, borderRadius: radius.button},
  spoken: {backgroundColor: colors.page},
});

export default NowPlaying;
