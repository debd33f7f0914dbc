import {languageName} from '@exam-prep/core';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Notice, Row} from '../../components';
import {serverLink} from '../../services/api/request';
import {playAudio, stopAudio} from '../../services/audio';
import {speak, stopSpeaking} from '../../services/speech';
import {useSync} from '../../store/sync';

const SLOW = 0.7;

const stop = () => {
  stopAudio();
  stopSpeaking();
};

/** Plays the recording, or where that cannot load, uses the device's voice. */
const say = async (text, audioUrl, rate) => {
  stop();
  const outcome =
    audioUrl && useSync.getState().online
      ? await playAudio(serverLink(audioUrl), {rate})
      : 'failed';
  return outcome === 'failed' ? speak(text, 'fr', {rate}) : outcome;
};

const PlayButtons = ({sentence: {fr, audioUrl}, autoplay}) => {
  const {t, i18n} = useTranslation();
  const [isMute, setMute] = useState(false);
  const play = async rate =>
    setMute((await say(fr, audioUrl, rate)) === 'no_voice');

  useEffect(() => {
    // A browser may refuse sound that no tap asked for, so only a tap reports a failure.
    if (autoplay) {
      say(fr, audioUrl, 1);
    }
    return stop;
  }, [autoplay, fr, audioUrl]);

  return (
    <>
      <Row>
        <Button
          kind="plain"
          icon="volume-2"
          label={t('sentences.play')}
          onPress={() => play(1)}
        />
        <Button
          kind="plain"
          label={t('sentences.slowly')}
          onPress={() => play(SLOW)}
        />
      </Row>
      {isMute && (
        <Notice
          kind="warning"
          text={t('common.noVoice', {
            language: languageName('fr', i18n.language),
          })}
        />
      )}
    </>
  );
};

export default PlayButtons;
