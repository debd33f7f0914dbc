import {languageName} from '@exam-prep/core';
import {LEVELS, TEXT_LANGUAGES} from '@exam-prep/core/words';
import {useTranslation} from 'react-i18next';
import {Choice} from '../../components';

const Filters = ({lang, level, onChange}) => {
  const {t, i18n} = useTranslation();
  return (
    <>
      <Choice
        hideLabel
        label={t('read.language')}
        options={TEXT_LANGUAGES.map(value => ({
          value,
          label: languageName(value, i18n.language),
        }))}
        value={lang}
        onChange={value => onChange({lang: value})}
      />
      <Choice
        hideLabel
        label={t('read.level')}
        options={[
          {value: null, label: t('read.allLevels')},
          ...LEVELS.map(value => ({value, label: value})),
        ]}
        value={level}
        onChange={value => onChange({level: value})}
      />
    </>
  );
};

export default Filters;
