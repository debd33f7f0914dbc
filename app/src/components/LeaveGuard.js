import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {askBeforeClosing} from '../services/page';
import DiscardDialog from './DiscardDialog';

/** Asks before the screen is left, while `when` holds. By default it speaks of unsaved text. */
const LeaveGuard = ({when, ...words}) => {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(when, ({data}) => setLeaving(data.action));
  useEffect(() => (when ? askBeforeClosing() : undefined), [when]);

  const leave = () => {
    setLeaving(null);
    navigation.dispatch(leaving);
  };
  return (
    leaving && (
      <DiscardDialog
        onConfirm={leave}
        onCancel={() => setLeaving(null)}
        {...words}
      />
    )
  );
};

export default LeaveGuard;
