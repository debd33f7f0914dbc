import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Dialog, IconButton, ListRow, Notice, useTask} from '../../components';
import {colors} from '../../config/theme';
import {listText} from '../../services/format';
import {choiceName, removeSitting, useSittings} from '../attempts';

/** Attempts to continue, and those waiting to be sent. */
const UnfinishedRows = ({canDiscard}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // While the runner covers this, a keystroke there need not redraw it.
  const summary = useSittings(({byId}) =>
    JSON.stringify(
      Object.values(byId).map(({id, exam, skill, part, state}) => ({
        id,
        exam,
        skill,
        part,
        state,
      })),
    ),
  );
  const [doomed, setDoomed] = useState(null);
  const discard = useTask(async () => {
    await removeSitting(doomed);
    setDoomed(null);
  });

  return (
    <>
      {JSON.parse(summary).map(({id, state, ...choice}) => {
        const isOpen = state === 'in_progress';
        return (
          <View key={id} style={styles.line}>
            <ListRow
              icon={isOpen ? 'play' : 'upload-cloud'}
              accent={colors.yellow}
              title={t(isOpen ? 'exams.resume' : 'exams.unsent')}
              detail={listText([
                t(`examName.${choice.exam}`),
                choiceName(choice),
              ])}
              end={canDiscard ? null : undefined}
              style={styles.row}
              onPress={() =>
                navigation.navigate(isOpen ? 'ExamRunner' : 'ExamResults', {
                  attemptId: id,
                })
              }
            />
            {canDiscard && (
              <IconButton
                icon="trash-2"
                label={t('exams.discard')}
                onPress={() => setDoomed(id)}
              />
            )}
          </View>
        );
      })}
      {doomed && (
        <Dialog
          danger
          title={t('exams.discard')}
          text={t('exams.discardText')}
          confirmLabel={t('common.discard')}
          busy={discard.busy}
          onConfirm={discard.run}
          onCancel={() => setDoomed(null)}>
          <Notice error={discard.error} />
        </Dialog>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center'},
  row: {flex: 1},
});

export default UnfinishedRows;
