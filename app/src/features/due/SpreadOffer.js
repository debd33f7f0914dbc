import {isLargePile} from '@exam-prep/core/habits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Notice, useTask} from '../../components';
import {formatDate} from '../../services/format';
import {useLatestSpread} from '../../store/spreads';
import SpreadSheet from './SpreadSheet';
import {takeBackSpread} from './takeBackSpread';

/** Offers to spread a large pile, and to undo a spread for as long as cards are waiting. */
const SpreadOffer = ({deckId, due}) => {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const spread = useLatestSpread(deckId);
  const undo = useTask(takeBackSpread);

  return (
    <>
      {isLargePile(due) && (
        <Button
          kind="quiet"
          icon="calendar"
          label={t('spread.offer')}
          onPress={() => setOpen(true)}
        />
      )}
      {spread && !isOpen && (
        <Notice
          icon="calendar"
          text={t('spread.until', {date: formatDate(spread.until, 'day')})}>
          <Button
            kind="plain"
            label={t('spread.undo')}
            busy={undo.busy}
            onPress={() => undo.run(spread.id)}
          />
        </Notice>
      )}
      {isOpen && (
        <SpreadSheet deckId={deckId} due={due} onClose={() => setOpen(false)} />
      )}
    </>
  );
};

export default SpreadOffer;
