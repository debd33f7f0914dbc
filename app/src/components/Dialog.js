import {useTranslation} from 'react-i18next';
import Button from './Button';
import Row from './Row';
import Sheet from './Sheet';
import Text from './Text';

/** A question with two answers, shown while it is mounted. */
const Dialog = ({
  title,
  text,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  onConfirm,
  onCancel,
  children,
}) => {
  const {t} = useTranslation();
  const answers = (
    <Row>
      <Button
        grow
        kind="plain"
        label={cancelLabel ?? t('common.cancel')}
        onPress={onCancel}
      />
      <Button
        grow
        kind={danger ? 'danger' : 'second'}
        label={confirmLabel}
        busy={busy}
        onPress={onConfirm}
      />
    </Row>
  );
  return (
    <Sheet title={title} onClose={onCancel} footer={answers}>
      {Boolean(text) && <Text>{text}</Text>}
      {children}
    </Sheet>
  );
};

export default Dialog;
