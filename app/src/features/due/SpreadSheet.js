import {parseNumber} from '@exam-prep/core';
import {
  SPREAD_DAYS,
  isSpreadLength,
  suggestedSpread,
} from '@exam-prep/core/habits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Field, Notice, Sheet, Text, useTask} from '../../components';
import {formatNumber} from '../../services/format';
import {spreadOver} from '../../store/spreads';
import {showToast} from '../../store/toast';
import SpreadPreview from './SpreadPreview';
import {takeBackSpread} from './takeBackSpread';

const SpreadSheet = ({deckId, due, onClose}) => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState(() => formatNumber(suggestedSpread(due)));
  const days = parseNumber(typed);
  const isValid = isSpreadLength(days);
  const spread = useTask(async () => {
    const {id, moved} = await spreadOver(deckId, days);
    onClose();
    showToast(
      t('spread.done', {n: moved}),
      moved > 0 && {label: t('common.undo'), onPress: () => takeBackSpread(id)},
    );
  });

  return (
    <Sheet
      tall
      title={t('spread.offer')}
      onClose={onClose}
      footer={
        <>
          <Notice error={spread.error} />
          <Button
            label={t('spread.confirm')}
            disabled={!isValid}
            busy={spread.busy}
            onPress={spread.run}
          />
        </>
      }>
      <Field
        selectTextOnFocus
        label={t('spread.days')}
        inputMode="numeric"
        value={typed}
        error={!isValid && t('spread.range', SPREAD_DAYS)}
        onChangeText={setTyped}
      />
      {isValid && <SpreadPreview deckId={deckId} days={days} />}
      <Text variant="small" tone="muted">
        {t('spread.how')}
      </Text>
    </Sheet>
  );
};

export default SpreadSheet;
