import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Button, Text} from '../../components';
import {space} from '../../config/theme';
import {rememberActivity} from '../../store/activity';
import Paragraph from './Paragraph';
import {rememberPlace} from './places';
import {usePlace} from './usePlace';

// Paragraphs further than this from the top of the screen are drawn as one text, not word by word.
const TAPPABLE = {before: 4, after: 24};

const Reader = ({story, next, lookups}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {place, scroller, onParagraphLayout} = usePlace(story);
  const {id, title} = story;
  // The text is painted first, and its words become tappable a moment later.
  const near = useDeferredValue(place, -Infinity);

  useEffect(() => {
    rememberActivity({
      kind: 'story',
      name: title,
      route: 'Story',
      params: {storyId: id},
    });
  }, [id, title]);

  const finish = () => {
    rememberPlace(id, {paragraph: 0, finished: true});
    if (next) {
      navigation.replace('Story', {storyId: next.id});
    } else {
      navigation.goBack();
    }
  };
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.page}
      {...scroller}>
      <Text variant="small" tone="muted">
        {t('read.hint')}
      </Text>
      {story.paragraphs.map((text, index) => (
        <Paragraph
          key={index}
          index={index}
          text={text}
          lang={story.lang}
          lookups={lookups}
          plain={
            index < near - TAPPABLE.before || index > near + TAPPABLE.after
          }
          onLayout={onParagraphLayout}
        />
      ))}
      <Button
        label={t(next ? 'read.nextEpisode' : 'read.finish')}
        onPress={finish}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  // Reaches the screen's edges, so that shadows are not clipped.
  scroller: {marginHorizontal: -space.lg},
  page: {gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.xl},
});

export default Reader;
