import {languageName} from '@exam-prep/core';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Panel, Row, SpeakButton, Tag, Text} from '../../components';
import {colors, space} from '../../config/theme';

/** A word's dictionary form and meanings. `isPartial` means that `to` could not be asked. */
const EntryPanel = ({entry, from, to, isPartial}) => {
  const {t, i18n} = useTranslation();
  const {headword, pos, gender, level, meanings, fallback, definitions} = entry;
  const nameOf = code => ({language: languageName(code, i18n.language)});
  const showsDefinition = definitions && to !== 'en' && fallback?.lang !== 'en';
  return (
    <Panel testID="entry" style={styles.panel}>
      <View style={styles.head}>
        <Row style={styles.word}>
          <Text variant="phrase" lang={from}>
            {headword}
          </Text>
          {pos !== 'other' && (
            <Tag label={t(`lookup.pos.${pos}`)} color={colors.cyan} />
          )}
          {gender && (
            <Tag label={t(`lookup.gender.${gender}`)} color={colors.yellow} />
          )}
          {level && <Tag label={level} />}
        </Row>
        <SpeakButton text={headword} lang={from} />
      </View>
      {meanings.length > 0 ? (
        <Text variant="label" lang={to}>
          {meanings.join('; ')}
        </Text>
      ) : (
        !isPartial && (
          <Text tone="muted">{t('lookup.noMeaning', nameOf(to))}</Text>
        )
      )}
      {fallback && (
        <View>
          <Text variant="small" tone="muted">
            {t('lookup.meaningIn', nameOf(fallback.lang))}
          </Text>
          <Text variant="label" lang={fallback.lang}>
            {fallback.meanings.join('; ')}
          </Text>
        </View>
      )}
      {showsDefinition && (
        <Text paragraph variant="small" tone="muted" lang="en">
          {definitions[0].text}
        </Text>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: {gap: space.xs, paddingTop: space.sm},
  head: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  word: {flex: 1},
});

export default EntryPanel;
