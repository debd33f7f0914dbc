import {CARD_FILTERS} from '@exam-prep/core/search';
import {useTranslation} from 'react-i18next';
import {Chip, Field, Row} from '../../components';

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
      <Row role="group" aria-label={t('browse.show')}>
        {CARD_FILTERS.map(filter => (
          <Chip
            key={filter}
            role="checkbox"
            label={t(`browse.filter.${filter}`)}
            selected={search.filter === filter}
            onPress={() =>
              search.setFilter(search.filter === filter ? null : filter)
            }
          />
        ))}
      </Row>
    </>
  );
};

export default SearchControls;
