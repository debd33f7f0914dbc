import {EXAM_TARGETS, TEXT_SCALE, UI_LANGUAGES} from '@exam-prep/core';
import {useTranslation} from 'react-i18next';
import {Choice, LanguageSelect, Panel, Stepper} from '../../components';
import {formatNumber} from '../../services/format';
import {changeSettings} from '../../store/profile';
import {useSettings} from '../../store/settings';
import {showError} from '../../store/toast';

const save = fields => changeSettings(fields).catch(showError);
const change = field => value => save({[field]: value});

/** With `isFirstTime`, the learner's own language follows the app's until it is set apart. */
const Preferences = ({isFirstTime}) => {
  const {t} = useTranslation();
  const {examTarget, uiLang, nativeLang, textScale} = useSettings();
  const exams = EXAM_TARGETS.map(value => ({
    value,
    label: t(`examName.${value}`),
  }));
  return (
    <Panel>
      {/* First, so that nothing above it grows and moves it from under the finger. */}
      <Stepper
        label={t('preferences.textSize')}
        {...TEXT_SCALE}
        value={textScale}
        format={scale => formatNumber(scale, {style: 'percent'})}
        onChange={change('textScale')}
      />
      <LanguageSelect
        label={t('preferences.uiLang')}
        codes={UI_LANGUAGES}
        value={uiLang}
        onChange={code =>
          save({
            uiLang: code,
            ...(isFirstTime && nativeLang === uiLang && {nativeLang: code}),
          })
        }
      />
      <LanguageSelect
        label={t('preferences.nativeLang')}
        hint={t('preferences.nativeLangHint')}
        value={nativeLang}
        onChange={change('nativeLang')}
      />
      <Choice
        label={t('preferences.exam')}
        options={exams}
        value={examTarget}
        onChange={change('examTarget')}
      />
    </Panel>
  );
};

export default Preferences;
