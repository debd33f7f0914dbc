import {overlayModule} from './overlayModule';

// A face is {word, wordLang, meaning, meaningLang, progress, toggleLabel, closeLabel, isPlaying,
// isRtl, textScale, panel, text, muted, action, onAccent}; the last five are colours.

/**
 * (face, {onToggle, onClose}) → {update(face), close()}, or 'denied' or 'unsupported'.
 * `onClose` is called when the learner or the system closes it.
 */
export const openFloatingCard = async (face, {onToggle, onClose}) => {
  if (!overlayModule) {
    return 'unsupported';
  }
  if (!(await overlayModule.open(face))) {
    return 'denied';
  }
  const listeners = [
    overlayModule.addListener('onToggle', onToggle),
    overlayModule.addListener('onClose', onClose),
  ];
  return {
    update: next => overlayModule.update(next),
    close: () => {
      listeners.forEach(listener => listener.remove());
      overlayModule.close();
    },
  };
};

/** Opens Android's "Display over other apps" setting. */
export const openOverlaySetting = () => overlayModule.openSetting();
