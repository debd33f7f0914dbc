import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../../components';

/** Stands in for a screen whose deck or card was deleted, perhaps on another device. */
const GoneScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen>
      <EmptyState icon="trash-2" title={t('errors.not_found')} />
    </Screen>
  );
};

export default GoneScreen;
