import {searchKey} from '@exam-prep/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Field from './Field';
import Icon from './Icon';
import ListRow from './ListRow';
import Sheet from './Sheet';
import Text from './Text';

/** One of many `options`, each {value, label, detail?, lang?}. The search matches both texts. */
const PickerSheet = ({
  title,
  options,
  value,
  searchable = options.length > 8,
  onPick,
  onClose,
  footer,
  children,
}) => {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const wanted = searchKey(query);
  const shown = options.filter(option =>
    searchKey(`${option.label} ${option.detail ?? ''}`).includes(wanted),
  );
  return (
    <Sheet title={title} tall={searchable} footer={footer} onClose={onClose}>
      {searchable && (
        <Field
          hideLabel
          label={t('common.search')}
          placeholder={t('common.search')}
          autoCorrect={false}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {shown.map(option => (
        <ListRow
          key={option.value}
          title={option.label}
          lang={option.lang}
          detail={option.detail}
          aria-current={option.value === value}
          end={
            option.value === value ? <Icon name="check" tone="link" /> : null
          }
          onPress={() => onPick(option.value)}
        />
      ))}
      {shown.length === 0 && Boolean(wanted) && (
        <Text tone="muted">{t('common.noMatch')}</Text>
      )}
      {children}
    </Sheet>
  );
};

export default PickerSheet;
