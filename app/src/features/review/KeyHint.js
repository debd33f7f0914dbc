import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Text} from '../../components';
import {size} from '../../config/theme';
import {hasKeyboard} from '../../services/keyboard';
import {useTextScale} from '../../store/settings';

/** Names the keys, on a computer whose window has a line to spare. */
const KeyHint = () => {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const hasRoom = height / useTextScale() > 500 && width >= size.column;
  return (
    hasRoom &&
    hasKeyboard() && (
      <Text center variant="small" tone="muted">
        {t('review.keys')}
      </Text>
    )
  );
};

export default memo(KeyHint);
