import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, Notice} from '../../components';
import {space} from '../../config/theme';

/** Save to deck, under its outcome and any `children`. */
const SaveButton = ({label, saving, children}) => {
  const {t} = useTranslation();
  const {deckName, canSave, save, isSaved, error} = saving;
  return (
    <View style={styles.box}>
      <Notice
        error={error}
        kind={error?.code === 'duplicate' ? 'warning' : 'error'}
      />
      {isSaved && (
        <Notice kind="success" text={t('lookup.saved', {deck: deckName})} />
      )}
      {children}
      <Button
        icon="plus"
        label={label ?? t('lookup.save')}
        disabled={!canSave}
        onPress={save}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  box: {gap: space.xs},
});

export default SaveButton;
