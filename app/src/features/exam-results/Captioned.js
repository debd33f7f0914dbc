import {View} from 'react-native';
import {Text} from '../../components';

const Captioned = ({caption, tone = 'muted', children}) => (
  <View>
    <Text variant="small" tone={tone}>
      {caption}
    </Text>
    {children}
  </View>
);

export default Captioned;
