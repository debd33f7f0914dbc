import {FlatList, StyleSheet, View} from 'react-native';
import {space} from '../config/theme';

// Not a `gap`: when the edge of its window falls between two rows, the list draws every row it has.
const Separator = () => <View style={styles.separator} />;

/** A virtualised list for a `Screen` with `scroll={false}`. `header` scrolls with it. */
const List = ({header, empty, ...rest}) => (
  <FlatList
    keyboardShouldPersistTaps="handled"
    initialNumToRender={8}
    windowSize={7}
    ItemSeparatorComponent={Separator}
    ListHeaderComponent={
      header ? <View style={styles.header}>{header}</View> : null
    }
    ListEmptyComponent={empty}
    ListFooterComponentStyle={styles.footer}
    style={styles.list}
    contentContainerStyle={styles.content}
    {...rest}
  />
);

const styles = StyleSheet.create({
  // Reaches the screen's edges, so that shadows and focus rings are not clipped.
  list: {marginHorizontal: -space.lg, marginTop: -space.xs},
  content: {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
  header: {gap: space.md, paddingBottom: space.md},
  separator: {height: space.sm},
  footer: {paddingTop: space.sm},
});

export default List;
