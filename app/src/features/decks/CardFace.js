import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';

/** A card in a list: its word, its meaning, and a small `note`. */
const CardFace = ({
  card,
  deck: {frontLang = 'und', backLang = 'und'},
  note,
  withExample,
}) => (
  <View style={styles.face}>
    <Text variant="heading" role={undefined} lang={frontLang} numberOfLines={3}>
      {card.front}
    </Text>
    <Text tone="muted" lang={backLang} numberOfLines={3}>
      {card.back}
    </Text>
    {withExample && Boolean(card.example) && (
      <Text variant="small" lang={frontLang} numberOfLines={3}>
        {card.example}
      </Text>
    )}
    {Boolean(note) && (
      <Text variant="small" tone="muted">
        {note}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  face: {flexGrow: 1, flexShrink: 1, maxWidth: '100%', gap: 2},
});

export default CardFace;
