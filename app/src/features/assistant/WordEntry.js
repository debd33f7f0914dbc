import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Panel, Row, SpeakButton, Tag, Text} from '../../components';
import {colors} from '../../config/theme';

const WordEntry = ({entry, lang}) => {
  const {t} = useTranslation();
  const {headword, pronunciations, pos, gender, level, definition} = entry;
  return (
    <>
      <Row>
        <View style={styles.head}>
          <Text variant="phrase" lang={lang}>
            {headword}
          </Text>
          {pronunciations.length > 0 && (
            <Text tone="muted" lang={lang}>
              {pronunciations.map(sounds => `/${sounds}/`).join(', ')}
            </Text>
          )}
        </View>
        <SpeakButton text={headword} lang={lang} />
      </Row>
      <Row>
        {pos !== 'other' && (
          <Tag label={t(`lookup.pos.${pos}`)} color={colors.cyan} />
        )}
        {gender && (
          <Tag label={t(`lookup.gender.${gender}`)} color={colors.yellow} />
        )}
        <Tag label={level ?? t('assistant.noLevel')} />
      </Row>
      <Text selectable variant="label" lang={entry.meaningLang}>
        {entry.meanings.join('; ')}
      </Text>
      {Boolean(definition) && (
        <Text paragraph variant="small" tone="muted" lang="en">
          {definition}
        </Text>
      )}
      {entry.examples.map(({text, translation}, index) => (
        <Panel inset key={index}>
          <Text paragraph selectable lang={lang}>
            {text}
          </Text>
          {Boolean(translation) && (
            <Text paragraph variant="small" tone="muted">
              {translation}
            </Text>
          )}
        </Panel>
      ))}
    </>
  );
};

const styles = StyleSheet.create({
  head: {flex: 1},
});

export default WordEntry;
