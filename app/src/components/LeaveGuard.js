import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Dialog from './Dialog';

/** Asks before the screen is left, while `when` holds. By default it speaks of unsaved text. */
const LeaveGuard = ({when, ...words}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(when, ({data}) => setLeaving(data.action));

  const leave = () => {
    setLeaving(null);
    navigation.dispatch(leaving);
  };
  return (
    leaving && (
      <Dialog
        danger
        title={t('common.discardTitle')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={leave}
        onCancel={() => setLeaving(null)}
        {...words}
      />
    )
  );
};

export default LeaveGuard;
