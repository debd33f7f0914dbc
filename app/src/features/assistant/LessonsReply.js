import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow, Text} from '../../components';

const LessonsReply = ({level, basis, actions}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Text>{t(`assistant.basis.${basis}`, {level})}</Text>
      {actions.map(({payload: {storyId, setId, title, lang, ...facts}}) => (
        <ListRow
          inset
          key={storyId ?? setId}
          title={title}
          lang={lang}
          detail={t(storyId ? 'assistant.story' : 'assistant.sentences', facts)}
          onPress={() =>
            storyId
              ? navigation.navigate('Story', {storyId})
              : navigation.navigate('Sentences', {setId})
          }
        />
      ))}
    </>
  );
};

export default LessonsReply;
