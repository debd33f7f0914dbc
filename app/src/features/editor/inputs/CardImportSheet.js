import {frontKey} from '@exam-prep/core';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DiscardDialog, Notice, Sheet} from '../../../components';
import {CardImporter} from '../../import';
import {useForm} from '../FormContext';

const NO_BOX = {display: 'contents'};

/** The card importer, over the form, so that a deck is never saved with a list still waiting. */
const CardImportSheet = ({
  deck: {cards, targetLang, lang},
  onAdd,
  onTyped,
  onClose,
}) => {
  const {t} = useTranslation();
  const {mostCards} = useForm().choices;
  const [hasText, setHasText] = useState(false);
  const [isAsking, setAsking] = useState(false);
  const [isTooMany, setTooMany] = useState(false);
  const isKnown = useMemo(() => {
    const fronts = new Set(cards.map(card => frontKey(card.front)));
    return card => fronts.has(frontKey(card.front));
  }, [cards]);

  const add = more =>
    cards.length + more.length > mostCards
      ? setTooMany(true)
      : onAdd(more.map(({front, back, example}) => ({front, back, example})));
  const noteTyping = () => {
    setHasText(true);
    setTooMany(false);
    onTyped();
  };

  return (
    <Sheet
      title={t('editor.importCards')}
      footer={
        isTooMany && (
          <Notice
            kind="error"
            text={t('editor.tooManyCards', {n: mostCards})}
          />
        )
      }
      onClose={hasText ? () => setAsking(true) : onClose}>
      <div style={NO_BOX} onInput={noteTyping}>
        <CardImporter
          frontLang={targetLang}
          backLang={lang}
          isKnown={isKnown}
          onCards={add}
        />
      </div>
      {isAsking && (
        <DiscardDialog onConfirm={onClose} onCancel={() => setAsking(false)} />
      )}
    </Sheet>
  );
};

export default CardImportSheet;
