import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {IconButton, Screen, useStayAwake} from '../../components';
import Controls from './Controls';
import FloatingCardButton from './FloatingCardButton';
import NowPlaying from './NowPlaying';
import PlayerNotices from './PlayerNotices';
import PlayerSettings from './PlayerSettings';
import {usePlayback} from './usePlayback';

const Player = ({title, mode, deck, cards}) => {
  const {t} = useTranslation();
  const playback = usePlayback(mode, deck, cards);
  const state = useStore(playback.store);
  useStayAwake(
    'player',
    state.status === 'playing' || state.status === 'dropped',
  );

  return (
    <Screen
      title={title}
      actions={
        <IconButton
          icon="rotate-ccw"
          label={t('player.startOver')}
          disabled={state.index === 0}
          onPress={() => playback.jumpTo(0)}
        />
      }
      footer={<Controls playback={playback} />}>
      <NowPlaying playback={playback} />
      <PlayerNotices status={state.status} silent={state.silent} />
      <FloatingCardButton playback={playback} />
      <PlayerSettings
        settings={state.settings}
        onChange={fields => playback.change(fields)}
      />
    </Screen>
  );
};

export default Player;
