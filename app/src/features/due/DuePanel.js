import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Panel, Row, Tag, Text} from '../../components';
import {colors} from '../../config/theme';
import {formatNumber} from '../../services/format';
import {useCollection} from '../../store/useCollection';
import SpreadOffer from './SpreadOffer';

const SPLIT = {learning: colors.coral, review: colors.green, new: colors.cyan};

/** The one due count, for a deck or for all, with the button that reviews it. */
const DuePanel = ({deckId, main, children}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const due = useCollection(
    collection => collection.dueCount(deckId),
    [deckId],
  );

  return (
    <Panel main={main}>
      <Row center={main}>
        <Text testID="due-count" variant={main ? 'display' : 'card'}>
          {formatNumber(due.total)}
        </Text>
        <Text center={main} variant="label">
          {t('due.today', {count: due.total})}
        </Text>
      </Row>
      {due.total > 0 && (
        <>
          <Row center={main}>
            {Object.entries(SPLIT).map(
              ([state, color]) =>
                due[state] > 0 && (
                  <Tag
                    key={state}
                    color={color}
                    label={t(`due.${state}`, {n: due[state]})}
                  />
                ),
            )}
          </Row>
          <Button
            label={t('due.start')}
            onPress={() => navigation.navigate('Review', deckId && {deckId})}
          />
        </>
      )}
      {children}
      <SpreadOffer deckId={deckId} due={due} />
    </Panel>
  );
};

export default DuePanel;
