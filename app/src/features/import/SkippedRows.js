import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Panel, Text} from '../../components';
import FirstFew from './FirstFew';

const isRepeat = ({reason}) => reason === 'repeat' || reason === 'duplicate';

/** Rows that need mending come first, so that a long run of repeats cannot hide them. */
const SkippedRows = ({skipped}) => {
  const {t} = useTranslation();
  return (
    <Panel>
      <Text variant="heading">
        {t('import.skipped', {count: skipped.length})}
      </Text>
      <FirstFew
        items={skipped
          .filter(row => !isRepeat(row))
          .concat(skipped.filter(isRepeat))}>
        {({line, reason, excerpt}, index) => (
          <View key={index}>
            {Boolean(excerpt) && (
              <Text lang="und" numberOfLines={2}>
                {excerpt}
              </Text>
            )}
            <Text variant="small" tone={isRepeat({reason}) ? 'muted' : 'error'}>
              {t('import.skippedLine', {line, reason: t(`errors.${reason}`)})}
            </Text>
          </View>
        )}
      </FirstFew>
    </Panel>
  );
};

export default SkippedRows;
