import {StyleSheet, View} from 'react-native';
import {colors, radius, space} from '../config/theme';
import Icon from './Icon';
import Panel from './Panel';
import Text from './Text';

/** Says why there is nothing here. `children` are the buttons for what to do next. */
const EmptyState = ({icon = 'inbox', title, text, children}) => (
  <Panel>
    <View style={styles.icon}>
      <Icon name={icon} tone="onAccent" size={30} />
    </View>
    <Text center variant="heading">
      {title}
    </Text>
    {Boolean(text) && (
      <Text center tone="muted">
        {text}
      </Text>
    )}
    {children}
  </Panel>
);

const styles = StyleSheet.create({
  icon: {
    alignSelf: 'center',
    marginTop: space.sm,
    padding: space.lg,
    borderRadius: radius.main,
    backgroundColor: colors.brand,
  },
});

export default EmptyState;
