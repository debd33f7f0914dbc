import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {Button, Dialog, Notice, Sheet} from '../../components';
import {openOverlaySetting} from '../../services/floatingCard';
import {showError} from '../../store/toast';
import Controls from './Controls';
import NowPlaying from './NowPlaying';
import {useFloatingCard} from './useFloatingCard';

const FloatingCardButton = ({playback}) => {
  const {t} = useTranslation();
  const [state, setState] = useFloatingCard(playback);
  const isOpen = state === 'open';
  const close = () => setState('closed');
  const goToSetting = () => {
    close();
    openOverlaySetting().catch(showError);
  };

  return (
    <>
      <Button
        kind="plain"
        icon={isOpen ? 'x' : 'copy'}
        label={t(isOpen ? 'floating.close' : 'floating.title')}
        onPress={() => setState(isOpen ? 'closed' : 'open')}
      />
      {state === 'denied' && (
        <Dialog
          title={t('floating.permissionTitle')}
          text={t('floating.permissionText')}
          confirmLabel={t('floating.openSetting')}
          onConfirm={goToSetting}
          onCancel={close}
        />
      )}
      {state === 'unsupported' && (
        <Sheet
          title={t('floating.title')}
          footer={<Controls playback={playback} />}
          onClose={close}>
          <NowPlaying playback={playback} />
          <Notice text={t(`floating.inside.${Platform.OS}`)} />
        </Sheet>
      )}
    </>
  );
};

export default FloatingCardButton;
