import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {showToast} from '../../store/toast';

/** `start()` gives {ended, stop}. It stops at a second tap, and when the button goes away. */
const PlayButton = ({label, start}) => {
  const {t} = useTranslation();
  const [isPlaying, setPlaying] = useState(false);
  const playing = useRef(null);
  useEffect(() => () => playing.current?.stop(), []);

  const begin = async () => {
    setPlaying(true);
    playing.current = start();
    const outcome = await playing.current.ended;
    setPlaying(false);
    if (outcome === 'failed' || outcome === 'no_voice') {
      showToast(t('exams.audio.failed'));
    }
  };
  return (
    <Button
      kind="second"
      icon={isPlaying ? 'square' : 'play'}
      label={isPlaying ? t('exams.audio.stop') : label}
      onPress={isPlaying ? () => playing.current.stop() : begin}
    />
  );
};

export default PlayButton;
