import {FlatList, StyleSheet, View} from 'react-native';
import {space} from '../config/theme';

/** A virtualised list for a `Screen` with `scroll={false}`. `header` scrolls with it. */
const List = ({header, empty, ...rest}) => (
  <FlatList
    keyboardShouldPersistTaps="handled"
    initialNumToRender={8}
    windowSize={7}
    ListHeaderComponent={
      header ? <View style={styles.header}>{header}</View> : null
    }
    ListEmptyComponent={empty}
    style={styles.list}
    contentContainerStyle={styles.content}
    {...rest}
  />
);

const styles = StyleSheet.create({
  // Reaches the screen's edges, so that shadows and focus rings are not clipped.
  list: {marginHorizontal: -space.lg, marginTop: -space.xs},
  content: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
  header: {gap: space.md, paddingBottom: space.xs},
});

export default List;
