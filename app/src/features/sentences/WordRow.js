import {meaningKey} from '@exam-prep/core/sentences';
import {headwordOf} from '@exam-prep/core/words';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Row, Text} from '../../components';
import {colors, space} from '../../config/theme';

/** A word, its meaning in the learner's language where one is listed, and in English. */
const WordRow = ({token, meanings}) => {
  const {t} = useTranslation();
  const {surface, pos, gender, tense, meaning} = token;
  const own = meanings.words[meaningKey(token)];
  const facts = [
    t(`lookup.pos.${pos}`),
    gender && t(`lookup.gender.${gender}`),
    tense && t(`lookup.tenses.${tense}`),
  ];
  return (
    <View testID="sentence-word" style={styles.word}>
      <Row spread style={styles.line}>
        <Text variant="label" tone="link" lang="fr">
          {surface}
        </Text>
        <Row style={styles.line}>
          {own && <Text lang={meanings.to}>{own}</Text>}
          <Text lang="en" tone={own ? 'muted' : undefined}>
            {meaning}
          </Text>
        </Row>
      </Row>
      <Row spread style={styles.line}>
        <Text variant="small" lang="fr">
          {headwordOf(token)}
        </Text>
        <Text variant="small" tone="muted">
          {facts.filter(Boolean).join(t('sentences.comma') + ' ')}
        </Text>
      </Row>
    </View>
  );
};

const styles = StyleSheet.create({
  word: {paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.line},
  line: {flexShrink: 1, rowGap: 0, columnGap: space.md},
});

export default WordRow;
