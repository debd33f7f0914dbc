import {languageName} from '@exam-prep/core';
import {ASSISTANT_SKILLS} from '@exam-prep/core/assistant';
import {TEXT_LANGUAGES} from '@exam-prep/core/words';
import {useTranslation} from 'react-i18next';
import {Choice, ListRow, Notice} from '../../components';
import {colors} from '../../config/theme';
import {useAiStatus} from '../ai-consent';
import {useStudiedLanguage} from './draft';

const LOOKS = {
  explain: {icon: 'search', accent: colors.cyan},
  deck: {icon: 'layers', accent: colors.yellow},
  task: {icon: 'target', accent: colors.coral},
  correct: {icon: 'edit-3', accent: colors.green},
  quiz: {icon: 'help-circle', accent: colors.cyan},
  lessons: {icon: 'book-open', accent: colors.yellow},
};

/** A button for each skill, under the language that they work in. */
const Suggestions = ({disabled, onPick}) => {
  const {t, i18n} = useTranslation();
  const [lang, chooseLang] = useStudiedLanguage();
  const status = useAiStatus().data;
  const lacksProvider = status?.chatHost === null;
  return (
    <>
      <Choice
        hideLabel
        label={t('assistant.studying')}
        options={TEXT_LANGUAGES.map(value => ({
          value,
          label: languageName(value, i18n.language),
        }))}
        value={lang}
        onChange={chooseLang}
      />
      {ASSISTANT_SKILLS.map(skill => (
        <ListRow
          key={skill}
          {...LOOKS[skill]}
          title={t(`assistant.skills.${skill}`)}
          detail={
            lacksProvider && skill === 'correct' && t('assistant.needsProvider')
          }
          disabled={disabled}
          onPress={() => onPick(skill)}
        />
      ))}
      {lacksProvider && <Notice text={t('assistant.noProvider')} />}
      {status?.isFake && <Notice kind="warning" text={t('consent.fake')} />}
    </>
  );
};

export default Suggestions;
