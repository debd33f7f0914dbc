import {canAskAgain} from '@exam-prep/core/exams';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Notice, useTask} from '../../components';
import {useSession} from '../../store/session';
import {ConsentSheet} from '../ai-consent';

const NOTICES = {
  pending: {icon: 'clock'},
  quota: {kind: 'warning'},
  provider: {kind: 'error'},
  silence: {kind: 'warning'},
  notSetUp: {},
};

/** Where feedback stands until it is done, with the way to ask for it. */
const FeedbackState = ({feedback, isSetUp, onAsk}) => {
  const {t} = useTranslation();
  const hasConsented = useSession(state => Boolean(state.user?.aiConsentAt));
  const isSpent = useSession(
    ({quota}) => Boolean(quota) && quota.used >= quota.limit,
  );
  const [isConsenting, setConsenting] = useState(false);
  const ask = useTask(onAsk);
  const accept = () => {
    setConsenting(false);
    ask.run();
  };

  const canAsk = canAskAgain(feedback);
  // A refusal for quota lasts only as long as the quota is spent.
  const stored =
    feedback?.status !== 'quota' && (feedback?.reason ?? feedback?.status);
  const state =
    (canAsk && ((isSpent && 'quota') || (!isSetUp && 'notSetUp'))) || stored;
  return (
    <>
      {Boolean(state) && (
        <Notice text={t(`exams.feedback.${state}`)} {...NOTICES[state]} />
      )}
      {canAsk && isSetUp && !isSpent && (
        <Button
          kind="second"
          label={t(state ? 'common.retry' : 'exams.feedback.get')}
          busy={ask.busy}
          onPress={hasConsented ? ask.run : () => setConsenting(true)}
        />
      )}
      <Notice error={ask.error} />
      {isConsenting && (
        <ConsentSheet
          onAccepted={accept}
          onDeclined={() => setConsenting(false)}
        />
      )}
    </>
  );
};

export default FeedbackState;
