import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import Preview from './Preview';
import SourcePanel from './SourcePanel';
import {useImport} from './useImport';
import {usePreview} from './usePreview';

/**
 * Paste or file, preview and confirm, inside a scrolling Screen or Sheet. `onCards` gets
 * [{front, back, example}]; `isKnown(card)` marks those that the destination already has.
 */
const CardImporter = ({onCards, isKnown, frontLang, backLang}) => {
  const {t} = useTranslation();
  const draft = useImport({frontLang, backLang});
  const preview = usePreview(draft, false, isKnown);
  return (
    <>
      <SourcePanel draft={draft} />
      {draft.hasSource && (
        <Preview
          draft={draft}
          preview={preview}
          languages={{frontLang, backLang}}
        />
      )}
      {preview.cards.length > 0 && (
        <Button
          kind="second"
          label={t('import.add', {count: preview.cards.length})}
          disabled={draft.isStale}
          onPress={() => onCards(preview.cards)}
        />
      )}
    </>
  );
};

export default CardImporter;
