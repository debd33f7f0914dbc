import {useTranslation} from 'react-i18next';
import {IconButton, Row, Text} from '../../components';

export const PAGE_SIZE = 20;

const Pager = ({offset, total, onChange}) => {
  const {t} = useTranslation();
  const last = Math.min(offset + PAGE_SIZE, total);
  return (
    (total > PAGE_SIZE || offset > 0) && (
      <Row spread>
        <IconButton
          icon="chevron-left"
          label={t('exams.previous')}
          disabled={offset === 0}
          onPress={() => onChange(offset - PAGE_SIZE)}
        />
        <Text variant="small" tone="muted">
          {t('editor.page', {first: Math.min(offset + 1, total), last, total})}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('exams.next')}
          disabled={last === total}
          onPress={() => onChange(last)}
        />
      </Row>
    )
  );
};

export default Pager;
