import {PLAYER_RANGES} from '@exam-prep/core/listening';
import {useTranslation} from 'react-i18next';
import {Panel, Stepper} from '../../components';

const PlayerSettings = ({settings, onChange}) => {
  const {t} = useTranslation();
  const formats = {
    gapSec: count => t('time.seconds', {count}),
    speed: n => t('player.times', {n}),
  };
  return (
    <Panel>
      {Object.entries(PLAYER_RANGES).map(([name, range]) => (
        <Stepper
          key={name}
          {...range}
          label={t(`player.${name}`)}
          value={settings[name]}
          format={formats[name]}
          onChange={value => onChange({[name]: value})}
        />
      ))}
    </Panel>
  );
};

export default PlayerSettings;
