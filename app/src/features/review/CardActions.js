import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components';

const CardActions = ({onUndo, onEdit}) => {
  const {t} = useTranslation();
  return (
    <>
      <IconButton
        icon="corner-up-left"
        label={t('review.undo')}
        disabled={!onUndo}
        onPress={onUndo}
      />
      <IconButton icon="edit-2" label={t('cardForm.edit')} onPress={onEdit} />
    </>
  );
};

export default memo(CardActions);
