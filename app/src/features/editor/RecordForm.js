import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  LeaveGuard,
  Notice,
  Row,
  Screen,
  Tag,
  useLeave,
} from '../../components';
import {space} from '../../config/theme';
import {showToast} from '../../store/toast';
import Fields from './Fields';
import {FormContext} from './FormContext';
import {KINDS} from './kinds';
import {useRecord} from './useRecord';

const RecordForm = ({kind, stored, choices}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isLeaving, leave] = useLeave();
  const form = useRecord(kind, stored, status => {
    showToast(t(`editor.${status}`));
    leave(navigation.goBack);
  });
  const {record, problems, save, isChanged} = form;
  const isUnsaved = isChanged && !isLeaving;

  const body = useRef(null);
  useEffect(() => {
    body.current
      .querySelector('[role="alert"]')
      ?.scrollIntoView({block: 'center'});
  }, [save.error]);

  const isNew = stored.version === 0;
  const isLive = !isNew && stored.status === 'published';
  const saveAs = (status, label, look) => (
    <Button
      kind={look}
      label={label}
      disabled={save.busy}
      onPress={() => save.run(status)}
    />
  );
  const isConflict = save.error?.code === 'edit_conflict';
  const footer = (
    <>
      {!isConflict && <Notice error={save.error} />}
      {saveAs('published', t(isLive ? 'common.save' : 'editor.publish'))}
    </>
  );

  return (
    <Screen title={t(`editor.${kind}`)} footer={footer}>
      <View ref={body} style={styles.body}>
        {isConflict && (
          <Notice error={save.error}>
            <Button
              kind="plain"
              label={t('editor.seeTheirs')}
              onPress={() =>
                navigation.push('EditorForm', {kind, id: record.id})
              }
            />
            <Button
              kind="danger"
              label={t('editor.keepMine')}
              onPress={form.overwrite}
            />
          </Notice>
        )}
        <Row>
          <Tag label={t(isNew ? 'editor.new' : `editor.${stored.status}`)} />
        </Row>
        <FormContext
          value={{
            record,
            problems,
            refusal: save.error,
            choices,
            set: form.set,
          }}>
          <Fields fields={KINDS.get(kind).fields} value={record} />
        </FormContext>
        {!isLive && saveAs('draft', t('editor.saveDraft'), 'plain')}
        {!isNew &&
          stored.status !== 'archived' &&
          saveAs('archived', t('editor.archive'), 'danger')}
      </View>
      <LeaveGuard when={isUnsaved} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  body: {gap: space.md},
});

export default RecordForm;
