import {partsOf} from '@exam-prep/core/exams';
import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../../components';
import StartPlan from './StartPlan';

/** Describes {exam, skill?, part?} and starts it. */
const StartScreen = ({route}) => {
  const {t} = useTranslation();
  const {exam, skill, part} = route.params ?? {};
  const choice = {
    exam,
    ...(skill && {skill}),
    ...(Number(part) && {part: Number(part)}),
  };
  return partsOf(choice).length > 0 ? (
    <StartPlan key={Object.values(choice).join()} choice={choice} />
  ) : (
    <Screen title={t('tabs.exams')}>
      <EmptyState title={t('errors.not_found')} />
    </Screen>
  );
};

export default StartScreen;
