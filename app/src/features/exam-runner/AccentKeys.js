import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, Text, Touchable} from '../../components';
import {colors, radius} from '../../config/theme';

// One row at a time, since the keyboard leaves room for no more.
const ROWS = ['éèêàç', 'âîôûù', 'ëïœ«»', 'ÉÈÊÀÇ'];

// In a browser, a press would otherwise take the focus and close the keyboard.
const keepFocus = event => event.preventDefault();

const AccentKeys = ({onType}) => {
  const {t} = useTranslation();
  const [row, setRow] = useState(0);
  return (
    <View style={styles.row}>
      {[...ROWS[row]].map(letter => (
        <Touchable
          key={letter}
          style={styles.key}
          onMouseDown={keepFocus}
          onPress={() => onType(letter)}>
          <Text center variant="label" lang="fr">
            {letter}
          </Text>
        </Touchable>
      ))}
      <IconButton
        icon="more-horizontal"
        label={t('exams.writing.moreAccents')}
        onMouseDown={keepFocus}
        onPress={() => setRow((row + 1) % ROWS.length)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', columnGap: 2},
  key: {
    flex: 1,
    minWidth: 44,
    borderRadius: radius.button,
    backgroundColor: colors.panel,
  },
});

export default AccentKeys;
