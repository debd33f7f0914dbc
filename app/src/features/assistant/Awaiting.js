import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Loading, Notice} from '../../components';
import {useOnline} from '../../store/sync';
import {deliver, useDeliveries} from './chat';

const SLOW_MS = 15_000;

/** Stands where the reply will be: on its way, slow, or failed. */
const Awaiting = ({asked}) => {
  const {t} = useTranslation();
  const {sentAt, error} = useDeliveries(state => state[asked.id]) ?? {};
  const online = useOnline();
  const [slowSince, setSlowSince] = useState(null);
  useEffect(() => {
    const timer = setTimeout(setSlowSince, SLOW_MS, sentAt);
    return () => clearTimeout(timer);
  }, [sentAt]);

  if (sentAt && slowSince !== sentAt) {
    return <Loading />;
  }
  const words = error
    ? {error}
    : {
        kind: 'warning',
        text: t(sentAt ? 'assistant.slow' : 'assistant.unanswered'),
      };
  return (
    <Notice {...words}>
      <Button
        kind="second"
        label={t('common.retry')}
        disabled={!online}
        onPress={() => deliver(asked)}
      />
    </Notice>
  );
};

export default Awaiting;
