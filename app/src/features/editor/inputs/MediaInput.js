import {EDITOR_LIMITS} from '@exam-prep/core/editor';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {Button, Labelled, Row, useTask} from '../../../components';
import {uploadMedia} from '../../../services/api/editor';
import {serverLink} from '../../../services/api/request';
import {playAudio, stopAudio} from '../../../services/audio';
import {pickUpload} from '../../../services/files';
import {errorText} from '../../../services/i18n';
import {PlayButton} from '../../exam-runner';

const LIMIT = {bytes: EDITOR_LIMITS.mediaBytes, code: 'upload_large'};

/** The address of a file of the field's `type`, audio or image. */
const MediaInput = ({field: {type}, labels, value, onChange}) => {
  const {t} = useTranslation();
  const upload = useTask(async () => {
    const file = await pickUpload(LIMIT, `${type}/*`);
    if (file) {
      onChange((await uploadMedia(type, file)).url);
    }
  });
  const uri = value && serverLink(value);
  return (
    <Labelled
      {...labels}
      error={upload.error ? errorText(upload.error) : labels.error}>
      {uri && type === 'image' && (
        <Image
          accessible
          role="img"
          aria-label={labels.label}
          resizeMode="contain"
          source={{uri}}
          style={styles.picture}
        />
      )}
      <Row>
        <Button
          kind="plain"
          icon="upload"
          label={t('import.chooseFile')}
          aria-label={`${t('import.chooseFile')}: ${labels.label}`}
          busy={upload.busy}
          onPress={() => upload.run()}
        />
        {uri && type === 'audio' && (
          <>
            <PlayButton
              key={uri}
              label={t('sentences.play')}
              start={() => ({ended: playAudio(uri), stop: stopAudio})}
            />
            <Button
              kind="quiet"
              label={t('import.removeFile')}
              onPress={() => onChange(null)}
            />
          </>
        )}
      </Row>
    </Labelled>
  );
};

const styles = StyleSheet.create({
  picture: {width: '100%', height: 200},
});

export default MediaInput;
