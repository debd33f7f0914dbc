import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useSession} from '../../store/session';
import {useAiStatus} from '../ai-consent';

/** Says beforehand what AI feedback on this many tasks will take of the month's quota. */
const UnitsNotice = ({tasks}) => {
  const {t} = useTranslation();
  const quota = useSession(state => state.quota);
  const ai = useAiStatus().data;
  if (ai && !ai.chatHost) {
    return <Notice text={t('exams.start.noAi')} />;
  }
  const left = quota && Math.max(0, quota.limit - quota.used);
  return (
    quota && (
      <Notice
        kind={left < tasks ? 'warning' : 'info'}
        text={t('exams.start.units', {n: tasks, left})}
      />
    )
  );
};

export default UnitsNotice;
