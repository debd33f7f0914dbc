import {CARD_FILTERS} from '@exam-prep/core/search';
import {useTranslation} from 'react-i18next';
import {Choice, Field} from '../../components';

const SearchControls = ({search}) => {
  const {t} = useTranslation();
  return (
    <>
      <Field
        hideLabel
        autoFocus
        label={t('common.search')}
        placeholder={t('browse.placeholder')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        value={search.query}
        onChangeText={search.setQuery}
      />
      <Choice
        hideLabel
        label={t('browse.show')}
        options={CARD_FILTERS.map(value => ({
          value,
          label: t(`browse.filter.${value}`),
        }))}
        value={search.filter}
        onChange={search.setFilter}
      />
    </>
  );
};

export default SearchControls;
