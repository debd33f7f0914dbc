import {StyleSheet, View} from 'react-native';
import {colors, radius, shadow, space} from '../config/theme';
import {useLargeText} from '../store/settings';

/** A white card. `main` is the screen's one big panel; `inset` goes inside another. */
const Panel = ({main, inset, style, ...rest}) => {
  const roomy = !useLargeText();
  return (
    <View
      style={[
        styles.panel,
        inset ? styles.inset : styles.raised,
        main && styles.main,
        main && roomy && styles.roomy,
        style,
      ]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  panel: {gap: space.md, padding: space.lg, borderRadius: radius.card},
  raised: {backgroundColor: colors.panel, ...shadow},
  inset: {padding: space.md, backgroundColor: colors.inset},
  main: {paddingVertical: space.xl, borderRadius: radius.main},
  roomy: {paddingHorizontal: space.xl},
});

export default Panel;
