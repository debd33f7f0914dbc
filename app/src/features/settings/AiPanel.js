import {useTranslation} from 'react-i18next';
import {Button, Notice, Panel, Text, useTask} from '../../components';
import {setAiConsent} from '../../store/profile';
import {useSession} from '../../store/session';

const AiPanel = () => {
  const {t} = useTranslation();
  const quota = useSession(state => state.quota);
  const hasConsented = useSession(state => Boolean(state.user?.aiConsentAt));
  const withdraw = useTask(() => setAiConsent(false));

  return (
    <Panel>
      <Text variant="heading">{t('settings.ai')}</Text>
      {quota && (
        <Text>
          {t('settings.aiLeft', {
            left: Math.max(0, quota.limit - quota.used),
            limit: quota.limit,
          })}
        </Text>
      )}
      <Text variant="small" tone="muted">
        {t(hasConsented ? 'settings.aiConsented' : 'settings.aiNotConsented')}
      </Text>
      {hasConsented && (
        <Button
          kind="plain"
          label={t('settings.aiWithdraw')}
          busy={withdraw.busy}
          onPress={withdraw.run}
        />
      )}
      <Notice error={withdraw.error} />
    </Panel>
  );
};

export default AiPanel;
