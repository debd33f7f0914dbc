import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, Icon, ListRow, Notice, Panel} from '../../../components';
import {colors, space} from '../../../config/theme';
import Fields from '../Fields';
import {useForm} from '../FormContext';

/** One object of a list: a row that unfolds into its fields. */
const Entry = ({
  title,
  detail,
  isOpen,
  isFaulty,
  onToggle,
  onDelete,
  ...object
}) => {
  const {t} = useTranslation();
  const own = useForm().problems.find(one => one.field === object.path);
  const arrow = isOpen ? 'chevron-up' : 'chevron-down';
  return (
    <>
      <ListRow
        title={title}
        detail={detail}
        lang="fr"
        aria-expanded={isOpen}
        end={
          <Icon
            name={isFaulty ? 'alert-circle' : arrow}
            tone={isFaulty ? 'error' : 'muted'}
          />
        }
        onPress={onToggle}
      />
      {isOpen && (
        <Panel inset style={styles.fields}>
          <Notice kind="error" text={own?.message} />
          <Fields {...object} />
          {onDelete && (
            <Button
              kind="danger"
              label={t('common.delete')}
              onPress={onDelete}
            />
          )}
        </Panel>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  fields: {padding: space.sm, borderWidth: 1, borderColor: colors.line},
});

export default Entry;
