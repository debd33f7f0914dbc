import {useTranslation} from 'react-i18next';
import {ListRow, Row, Tag, Text} from '../../components';
import {colors} from '../../config/theme';
import {place, progressOf} from './place';

const SetRow = ({name, sentences, onPress}) => {
  const {t} = useTranslation();
  const saved = place.use();
  const {waiting, right} = progressOf(saved, saved.mode, sentences);
  const total = sentences.length;
  const done = total - waiting.length;
  return (
    <ListRow title={name} onPress={onPress}>
      <Row>
        <Text variant="small" tone="muted">
          {t('sentences.count', {count: total})}
        </Text>
        {done > 0 && done < total && (
          <Tag color={colors.yellow} label={t('sentences.done', {n: done})} />
        )}
        {done === total && (
          <Tag
            color={colors.green}
            label={t('sentences.score', {n: right.length, total})}
          />
        )}
      </Row>
    </ListRow>
  );
};

export default SetRow;
