import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components';

/** Undo is in the same corner on a card and on the summary, so it can be tapped again and again. */
const CardActions = ({onUndo, onEdit}) => {
  const {t} = useTranslation();
  return (
    <>
      {onEdit && (
        <IconButton icon="edit-2" label={t('cardForm.edit')} onPress={onEdit} />
      )}
      <IconButton
        icon="corner-up-left"
        label={t('review.undo')}
        disabled={!onUndo}
        onPress={onUndo}
      />
    </>
  );
};

export default memo(CardActions);
