import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {useSession} from '../../store/session';

const EditorRow = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isStaff = useSession(state => state.user?.staff);
  return isStaff ? (
    <ListRow
      icon="edit"
      title={t('editor.title')}
      onPress={() => navigation.navigate('Editor')}
    />
  ) : null;
};

export default EditorRow;
