import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Field,
  IconButton,
  Notice,
  Panel,
  Row,
  Text,
} from '../../components';

const SourcePanel = ({draft}) => {
  const {t} = useTranslation();
  const {file, pick, refusal} = draft;
  return (
    <Panel>
      {file ? (
        <Row>
          <Text variant="label" lang="und" style={styles.name}>
            {file.name}
          </Text>
          <IconButton
            filled
            icon="x"
            label={t('import.removeFile')}
            onPress={draft.removeFile}
          />
        </Row>
      ) : (
        <>
          <Field
            lines={4}
            label={t('import.paste')}
            hint={!draft.hasSource && t('import.pasteHint')}
            placeholder={t('import.placeholder')}
            autoCapitalize="none"
            autoCorrect={false}
            style={styles.pasted}
            value={draft.pasted}
            onChangeText={draft.setPasted}
          />
          <Button
            kind="plain"
            icon="file-text"
            label={t('import.chooseFile')}
            busy={pick.busy}
            onPress={pick.run}
          />
        </>
      )}
      <Notice error={pick.error} />
      {refusal && (
        <Notice
          kind="error"
          text={t(`errors.${refusal.reason}`, {line: refusal.line})}
        />
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  name: {flex: 1},
  // A phone would grow the box to the length of the list.
  pasted: {maxHeight: 250},
});

export default SourcePanel;
