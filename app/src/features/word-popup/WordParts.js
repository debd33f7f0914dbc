import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {Choice} from '../../components';

/** The words of "m'aiment" or "dit-il" to choose from, in their own order in any interface. */
const WordParts = ({parts, lang, start, onChange}) => {
  const {t} = useTranslation();
  return (
    <View dir="ltr" style={Platform.OS !== 'web' && styles.ltr}>
      <Choice
        hideLabel
        label={t('lookup.parts')}
        options={parts.map(part => ({
          value: part.start,
          label: part.text,
          lang,
        }))}
        value={start}
        onChange={onChange}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  ltr: {direction: 'ltr'},
});

export default WordParts;
