import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {colors} from '../../config/theme';
import {listText} from '../../services/format';
import {lastActivity} from '../../store/activity';
import {useCollection} from '../../store/useCollection';

const ContinueRow = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const activity = lastActivity.use();
  const deckId = activity?.params?.deckId;
  const deck = useCollection(collection => collection.deck(deckId), [deckId]);
  if (!activity || (deckId && !deck)) {
    return null;
  }
  return (
    <ListRow
      icon="play"
      accent={colors.yellow}
      title={t('common.continue')}
      detail={listText([
        t(`activity.${activity.kind}`),
        deck?.name ?? activity.name,
      ])}
      onPress={() => navigation.navigate(activity.route, activity.params)}
    />
  );
};

export default ContinueRow;
