import {StyleSheet, View} from 'react-native';
import {colors, radius, shadow, space} from '../config/theme';

/** A white card. `main` is the screen's one big panel; `inset` goes inside another. */
const Panel = ({main, inset, style, ...rest}) => (
  <View
    style={[
      styles.panel,
      inset ? styles.inset : styles.raised,
      main && styles.main,
      style,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({
  panel: {gap: space.md, padding: space.lg, borderRadius: radius.card},
  raised: {backgroundColor: colors.panel, ...shadow},
  inset: {padding: space.md, backgroundColor: colors.inset},
  main: {padding: space.xl, borderRadius: radius.main},
});

export default Panel;
