import {PLAYER_DEFAULTS, START_OF_DECK} from '@exam-prep/core/listening';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {Playback} from '../../services/Playback';
import {rememberActivity} from '../../store/activity';
import {saveShadowSession, useShadowSession} from '../../store/shadowSessions';
import {useOnline, useSync} from '../../store/sync';
import {showError} from '../../store/toast';

/** (mode, deck, its cards in order) → the Playback, kept in step with the stores. */
export const usePlayback = (mode, deck, cards) => {
  const run = {deckId: deck.id, mode};
  const session = useShadowSession(run);
  const online = useOnline();
  const [playback] = useState(
    () =>
      new Playback(
        deck,
        cards,
        session ?? {...START_OF_DECK, ...PLAYER_DEFAULTS[mode]},
        {
          isOnline: () => useSync.getState().online,
          save: fields => {
            rememberActivity({kind: mode, route: 'Player', params: run});
            saveShadowSession(run, fields).catch(() =>
              showError({code: 'storage'}),
            );
          },
        },
      ),
  );

  useEffect(() => playback.follow(deck, cards), [playback, deck, cards]);
  useEffect(() => session && playback.adopt(session), [playback, session]);
  useEffect(() => {
    if (online && playback.state.status === 'dropped') {
      playback.play();
    }
  }, [playback, online]);
  useFocusEffect(useCallback(() => () => playback.pause(), [playback]));
  return playback;
};
