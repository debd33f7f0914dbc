import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import CardImportSheet from './CardImportSheet';
import ListInput from './ListInput';

const CardsInput = props => {
  const {t} = useTranslation();
  const {parent: deck, value: cards, onChange} = props;
  const [isImporting, setImporting] = useState(false);
  const add = more => {
    onChange([...cards, ...more]);
    setImporting(false);
  };
  return (
    <>
      <ListInput {...props} />
      <Button
        kind="plain"
        icon="upload"
        label={t('editor.importCards')}
        onPress={() => setImporting(true)}
      />
      {isImporting && (
        <CardImportSheet
          deck={deck}
          onAdd={add}
          // Text that waits in the importer is unsaved work too, so leaving the form must ask.
          onTyped={() => onChange(cards)}
          onClose={() => setImporting(false)}
        />
      )}
    </>
  );
};

export default CardsInput;
