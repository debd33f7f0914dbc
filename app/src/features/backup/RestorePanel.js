import {useTranslation} from 'react-i18next';
import {Button, Dialog, Notice, Panel, Text} from '../../components';
import {formatDate} from '../../services/format';
import {useRestore} from './useRestore';

const RestorePanel = () => {
  const {t} = useTranslation();
  const {offer, outcome, pick, confirm, cancel} = useRestore();
  return (
    <Panel>
      <Text variant="heading">{t('backup.restoreTitle')}</Text>
      <Text tone="muted">{t('backup.restoreText')}</Text>
      <Notice error={pick.error} />
      {outcome && <Notice kind="success" text={t(outcome)} />}
      <Button
        kind="plain"
        icon="rotate-ccw"
        label={t('backup.choose')}
        busy={pick.busy}
        onPress={pick.run}
      />
      {offer && (
        <Dialog
          title={t('backup.confirmTitle')}
          text={t('backup.confirmText', {
            when: formatDate(offer.backup.createdAt, 'moment'),
          })}
          confirmLabel={t('backup.restore')}
          busy={confirm.busy}
          onConfirm={confirm.run}
          onCancel={cancel}>
          <Panel>
            {Object.entries(offer.size).map(
              ([kind, n]) =>
                n > 0 && (
                  <Text key={kind} variant="label">
                    {t(`backup.adds.${kind}`, {n})}
                  </Text>
                ),
            )}
          </Panel>
          <Notice error={confirm.error} />
        </Dialog>
      )}
    </Panel>
  );
};

export default RestorePanel;
