import {StyleSheet, View} from 'react-native';
import {Icon, Text, Touchable} from '../../components';
import {colors, radius, size, space} from '../../config/theme';
import ExamText from './ExamText';
import {usePaper} from './PaperContext';

/** With the aids on its words open lookups, so there the letter alone chooses it. */
const Option = ({letter, text, isChosen, onChoose, children}) => {
  const {isAided} = usePaper();
  const radio = {
    role: 'radio',
    'aria-label': text ? `${letter}, ${text}` : letter,
    'aria-checked': isChosen,
    onPress: onChoose,
  };
  const [Whole, Mark] = isAided ? [View, Touchable] : [Touchable, View];
  return (
    <Whole
      style={[styles.option, isChosen && styles.chosen]}
      {...(!isAided && radio)}>
      <Mark
        style={[styles.mark, isChosen && styles.chosenMark]}
        {...(isAided && radio)}>
        {isChosen ? (
          <Icon name="check" tone="onAccent" />
        ) : (
          <Text variant="label">{letter}</Text>
        )}
      </Mark>
      <View style={styles.words}>
        {Boolean(text) && <ExamText text={text} />}
        {children}
      </View>
    </Whole>
  );
};

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    borderRadius: radius.button,
    borderWidth: 2,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  chosen: {borderColor: colors.action},
  mark: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  chosenMark: {borderColor: colors.action, backgroundColor: colors.action},
  words: {flex: 1, paddingEnd: space.xs},
});

export default Option;
