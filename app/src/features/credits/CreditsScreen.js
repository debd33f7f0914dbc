import {useTranslation} from 'react-i18next';
import {Panel, Screen, Text} from '../../components';

const SOURCES = {
  french: ['Lefff, Benoît Sagot (LGPL-LR)'],
  english: [
    'WordNet, Princeton University (WordNet licence)',
    'CMU Pronouncing Dictionary, Carnegie Mellon University (BSD)',
  ],
  optional: ['FreeDict (see each dictionary)', 'Tatoeba (CC BY 2.0 FR)'],
  voices: ['RHVoice, Olga Yakovleva (LGPL)', 'Pico, SVOX AG (Apache 2.0)'],
  look: [
    'Vazirmatn, Saber Rastikerdar (OFL 1.1)',
    'Feather, Cole Bemis (MIT)',
    'Unicode CLDR (Unicode licence)',
  ],
};

const CreditsScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.credits')}>
      <Text>{t('credits.content')}</Text>
      {Object.entries(SOURCES).map(([use, names]) => (
        <Panel key={use}>
          <Text variant="heading">{t(`credits.${use}`)}</Text>
          {names.map(name => (
            <Text key={name} paragraph variant="small" lang="en">
              {name}
            </Text>
          ))}
        </Panel>
      ))}
    </Screen>
  );
};

export default CreditsScreen;
