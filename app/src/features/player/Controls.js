import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {Button, IconButton} from '../../components';
import {space} from '../../config/theme';
import {useLargeText} from '../../store/settings';
import {toggleLabel} from './labels';

const Controls = ({playback}) => {
  const {t} = useTranslation();
  const state = useStore(playback.store);
  const roomy = !useLargeText();
  const skip = (icon, label, index) => (
    <IconButton
      filled
      icon={icon}
      label={label}
      disabled={!state.cards[index]}
      onPress={() => playback.jumpTo(index)}
    />
  );
  return (
    <View style={styles.controls}>
      {skip('chevron-left', t('player.previous'), state.index - 1)}
      <Button
        icon={roomy && (state.status === 'playing' ? 'pause' : 'play')}
        label={toggleLabel(state)}
        style={styles.toggle}
        onPress={() => playback.toggle()}
      />
      {skip('chevron-right', t('player.next'), state.index + 1)}
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  toggle: {flex: 1},
});

export default Controls;
