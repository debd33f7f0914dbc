import {languageName} from '@exam-prep/core';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';

const PlayerNotices = ({status, silent}) => {
  const {t, i18n} = useTranslation();
  const noVoice = code =>
    t('common.noVoice', {language: languageName(code, i18n.language)});
  return (
    <>
      {status === 'finished' && (
        <Notice kind="success" text={t('player.finished')} />
      )}
      {status === 'dropped' && (
        <Notice icon="cloud-off" text={t('player.dropped')} />
      )}
      {silent.map(code => (
        <Notice
          key={code}
          kind="warning"
          icon="volume-x"
          text={`${noVoice(code)} ${t('player.shownInstead')}`}
        />
      ))}
    </>
  );
};

export default PlayerNotices;
