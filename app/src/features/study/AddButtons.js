import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button, Row} from '../../components';

const AddButtons = ({first}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const open = route => () => navigation.navigate(route);
  return (
    <Row>
      <Button
        grow
        kind={first ? 'main' : 'plain'}
        icon="users"
        label={t('study.community')}
        onPress={open('CommunityDecks')}
      />
      <Button
        grow
        kind="plain"
        icon="plus"
        label={t('study.newDeck')}
        onPress={open('DeckForm')}
      />
      <Button
        grow
        kind="plain"
        icon="download"
        label={t('study.import')}
        onPress={open('Import')}
      />
    </Row>
  );
};

export default AddButtons;
