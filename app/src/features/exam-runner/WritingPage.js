import {ANSWER_LENGTH, countWords} from '@exam-prep/core/exams';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Field, Text} from '../../components';
import {space} from '../../config/theme';
import {useTextScale} from '../../store/settings';
import {setAnswer} from '../attempts';
import AccentKeys from './AccentKeys';
import {usePaper} from './PaperContext';
import Task from './Task';

// In less height, as with the keyboard open, the box takes it all and the header opens the task.
const HEIGHT_FOR_TASK = 300;

const WritingPage = ({sitting, page}) => {
  const {t} = useTranslation();
  const {lang} = usePaper();
  const [item] = page.items;
  const text = sitting.answers[item.id] ?? '';
  const [min, max] = item.wordRange;
  const count = countWords(text);

  const box = useRef(null);
  const selection = useRef({start: text.length, end: text.length});
  const [caret, setCaret] = useState();
  const write = (words, nextCaret) => {
    setAnswer(sitting.id, item.id, words.slice(0, ANSWER_LENGTH));
    setCaret(nextCaret);
  };
  const insert = letter => {
    const {start, end} = selection.current;
    selection.current = {start: start + 1, end: start + 1};
    write(text.slice(0, start) + letter + text.slice(end), selection.current);
    box.current.focus();
  };
  const onSelectionChange = ({nativeEvent}) => {
    selection.current = nativeEvent.selection;
    setCaret(undefined);
  };

  const [height, setHeight] = useState(Infinity);
  const hasRoom = height >= (HEIGHT_FOR_TASK * (2 + useTextScale())) / 3;
  return (
    <View
      style={styles.page}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {hasRoom && (
        <ScrollView
          tabIndex={0}
          style={styles.task}
          contentContainerStyle={styles.taskBody}>
          <Task page={page} />
        </ScrollView>
      )}
      <Field
        fill
        hideLabel
        ref={box}
        label={t('exams.yourAnswer')}
        placeholder={t('exams.yourAnswer')}
        value={text}
        selection={caret}
        maxLength={ANSWER_LENGTH}
        autoCorrect={false}
        spellCheck={false}
        onChangeText={write}
        onSelectionChange={onSelectionChange}
      />
      <Text
        variant="small"
        tone={count >= min && count <= max ? 'success' : 'muted'}>
        {t('exams.writing.count', {count, min, max})}
      </Text>
      {lang === 'fr' && <AccentKeys onType={insert} />}
    </View>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1, gap: space.xs},
  task: {flexGrow: 0, maxHeight: '45%', marginBottom: space.xs},
  taskBody: {gap: space.md, paddingBottom: space.xs},
});

export default WritingPage;
