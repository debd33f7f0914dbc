import {languageDirection} from '@exam-prep/core';
import {useEffect, useState} from 'react';
import {AppState, Platform} from 'react-native';
import {colors} from '../../config/theme';
import {openFloatingCard} from '../../services/floatingCard';
import i18n from '../../services/i18n';
import {useSettings} from '../../store/settings';
import {showError} from '../../store/toast';
import {progressLabel, toggleLabel} from './labels';

const faceOf = state => {
  const {panel, text, muted, action, onAccent} = colors;
  const {textScale, uiLang} = useSettings.getState();
  return {
    word: state.cards[state.index].front,
    wordLang: state.deck.frontLang,
    meaning: state.cards[state.index].back,
    meaningLang: state.deck.backLang,
    progress: progressLabel(state),
    toggleLabel: toggleLabel(state),
    closeLabel: i18n.t('common.close'),
    isPlaying: state.status === 'playing',
    isRtl: languageDirection(uiLang) === 'rtl',
    textScale,
    ...{panel, text, muted, action, onAccent},
  };
};

/**
 * (playback) → [state, setState]. Setting 'open' opens the card over other apps; if that cannot
 * be, the state becomes 'denied' or 'unsupported'. Otherwise it is 'closed'.
 */
export const useFloatingCard = playback => {
  const [state, setState] = useState('closed');
  const isOpen = state === 'open';

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    let close;
    let isWanted = true;
    const onClose = () => {
      // With the app out of sight too, nothing would be left to pause with.
      if (AppState.currentState === 'background') {
        playback.pause();
      }
      setState('closed');
    };
    const show = card => {
      if (typeof card === 'string') {
        setState(card);
      } else if (isWanted) {
        const stop = playback.store.subscribe(now => card.update(faceOf(now)));
        close = () => [stop, card.close].forEach(end => end());
        card.update(faceOf(playback.state));
      } else {
        card.close();
      }
      return isWanted && card !== 'denied' && playback.play();
    };
    openFloatingCard(faceOf(playback.state), {
      onToggle: () => playback.toggle(),
      onClose,
    }).then(show, error => {
      showError(error);
      setState('closed');
    });
    return () => {
      isWanted = false;
      close?.();
    };
  }, [playback, isOpen]);

  // A phone plays behind other apps only through the card. A browser tab goes on playing.
  useEffect(() => {
    if (!isOpen && Platform.OS !== 'web') {
      const leaving = AppState.addEventListener(
        'change',
        next => next === 'background' && playback.pause(),
      );
      return () => leaving.remove();
    }
  }, [playback, isOpen]);

  return [state, setState];
};
