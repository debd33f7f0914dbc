import {useTranslation} from 'react-i18next';
import {Button, EmptyState} from '../../components';

const NoMatch = ({search}) => {
  const {t} = useTranslation();
  return (
    <EmptyState icon="search" title={t('browse.noMatch')}>
      <Button kind="plain" label={t('browse.clear')} onPress={search.clear} />
    </EmptyState>
  );
};

export default NoMatch;
