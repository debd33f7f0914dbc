import {StyleSheet, TextInput} from 'react-native';
import {colors, radius, size, space} from '../config/theme';
import Labelled from './Labelled';
import {useTextStyle} from './useTextStyle';

/** A labelled text box; other props go to the TextInput. With `fill` it takes the height left. */
const Field = ({
  label,
  hideLabel,
  hint,
  error,
  value,
  lines,
  fill,
  style,
  ...rest
}) => {
  const own = useTextStyle(value || rest.placeholder || '', 'body', true);
  const multiline = Boolean(lines || fill);
  return (
    <Labelled
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      error={error}
      style={fill && styles.fill}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        dir={own.direction}
        value={value}
        multiline={multiline}
        allowFontScaling={false}
        placeholderTextColor={colors.muted}
        style={[
          styles.input,
          own.style,
          styles[own.direction],
          multiline && styles.multiline,
          lines && {minHeight: lines * own.style.lineHeight + 2 * space.md},
          fill && styles.fill,
          error && styles.wrong,
          style,
        ]}
        {...rest}
      />
    </Labelled>
  );
};

const styles = StyleSheet.create({
  input: {
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.panel,
    color: colors.text,
  },
  ltr: {textAlign: 'left'},
  rtl: {textAlign: 'right'},
  multiline: {textAlignVertical: 'top'},
  fill: {flex: 1},
  wrong: {borderColor: colors.error},
});

export default Field;
