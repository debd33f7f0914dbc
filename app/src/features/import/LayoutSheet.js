import {useTranslation} from 'react-i18next';
import {Button, Field, Sheet, Toggle} from '../../components';
import ColumnSelect from './ColumnSelect';

const SEPARATOR_LENGTH = 20;

/** Corrects what was guessed about the text: its columns, header, markup and separators. */
const LayoutSheet = ({
  draft: {table, options, setOption},
  cardCount,
  onClose,
}) => {
  const {t} = useTranslation();
  const {front, back, example} = {...table?.columns, ...options.columns};
  const columns = options.swap
    ? {front: back, back: front, example}
    : {front, back, example};
  const separatorField = (name, placeholder) => (
    <Field
      label={t(`import.${name}`)}
      hint={t(`import.${name}Hint`)}
      // The mark keeps the backslash first in a right-to-left interface.
      placeholder={placeholder && `\u200e${placeholder}`}
      maxLength={SEPARATOR_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      value={options[name] ?? ''}
      onChangeText={text => setOption({[name]: text, columns: undefined})}
    />
  );

  return (
    <Sheet
      title={t('import.layout')}
      onClose={onClose}
      footer={
        <Button
          label={t('import.showCards', {count: cardCount})}
          onPress={onClose}
        />
      }>
      {table && (
        <>
          {Object.keys(columns).map(side => (
            <ColumnSelect
              key={side}
              label={t(`cardForm.${side}`)}
              columns={table.available}
              optional={side === 'example'}
              value={columns[side]}
              onChange={index =>
                setOption({columns: {...columns, [side]: index}, swap: false})
              }
            />
          ))}
          <Toggle
            label={t('import.header')}
            value={table.header}
            onChange={header => setOption({header})}
          />
          <Toggle
            label={t('import.html')}
            value={options.html ?? table.html}
            onChange={html => setOption({html})}
          />
        </>
      )}
      {separatorField('separator', table?.separator.replace('\t', '\\t'))}
      {separatorField('rowSeparator', '\\n')}
    </Sheet>
  );
};

export default LayoutSheet;
