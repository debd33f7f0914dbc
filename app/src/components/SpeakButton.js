import {languageName} from '@exam-prep/core';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import {speak, stopSpeaking} from '../services/speech';
import {showToast} from '../store/toast';
import IconButton from './IconButton';

/** Reads `text` aloud in `lang`. It stops at a second tap, and when the text goes away. */
const SpeakButton = ({text, lang, label, ...rest}) => {
  const {t, i18n} = useTranslation();
  const [speaking, setSpeaking] = useState(false);
  const isOwnVoice = useRef(false);

  useEffect(
    () => () => {
      if (isOwnVoice.current) {
        stopSpeaking();
      }
    },
    [text],
  );

  const start = useLatestCallback(async () => {
    isOwnVoice.current = true;
    setSpeaking(true);
    const outcome = await speak(text, lang);
    isOwnVoice.current = false;
    setSpeaking(false);
    if (outcome === 'no_voice') {
      showToast(
        t('common.noVoice', {language: languageName(lang, i18n.language)}),
      );
    }
  });
  return (
    <IconButton
      filled
      tone="link"
      icon={speaking ? 'square' : 'volume-2'}
      label={label ?? t('common.readAloud')}
      onPress={speaking ? stopSpeaking : start}
      {...rest}
    />
  );
};

export default SpeakButton;
