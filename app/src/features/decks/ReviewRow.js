import {useTranslation} from 'react-i18next';
import {Panel, Row, Tag, Text} from '../../components';
import {ratingColors} from '../../config/theme';
import {formatDate, formatInterval} from '../../services/format';

const ReviewRow = ({review}) => {
  const {t} = useTranslation();
  return (
    <Panel>
      <Row spread>
        <Text>{formatDate(review.reviewedAt, 'moment')}</Text>
        <Tag
          label={t(`rating.${review.rating}`)}
          color={ratingColors[review.rating]}
        />
      </Row>
      <Text variant="small" tone="muted">
        {t('history.interval', {interval: formatInterval(review.newInterval)})}
      </Text>
    </Panel>
  );
};

export default ReviewRow;
