import {tokenize} from '@exam-prep/core/words';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../../components';
import {colors, type} from '../../config/theme';
import {useTextScale} from '../../store/settings';
import WordPopup from './WordPopup';
import {wordKeys} from './wordKeys';

// Looser than other text, so that a thumb lands on the line it means.
const LINE_SPACING = 1.75;

/**
 * A paragraph whose words open the word popup. Other props go to the kit's Text.
 * `known` is {to, entriesAt(start)}, for lookups that came with the text; `plain` turns tapping off.
 */
const TappableText = ({
  text,
  lang,
  known,
  plain,
  variant = 'body',
  style,
  ...rest
}) => {
  const [tapped, setTapped] = useState(null);
  const lineHeight = Math.round(
    type[variant].size * useTextScale() * LINE_SPACING,
  );
  const start = tapped?.text === text ? tapped.start : null;

  const content = useMemo(() => {
    if (plain) {
      return text;
    }
    const tokens = tokenize(text, lang);
    const firstWord = tokens.find(token => token.isWord);
    return tokens.map(token =>
      token.isWord ? (
        <Text
          key={token.start}
          style={token.start === start && styles.tapped}
          onPress={() => setTapped({text, start: token.start})}
          {...wordKeys(token === firstWord)}>
          {token.text}
        </Text>
      ) : (
        token.text
      ),
    );
  }, [text, lang, plain, start]);
  return (
    <>
      <Text
        paragraph
        lang={lang}
        variant={variant}
        style={[{lineHeight}, style]}
        {...rest}>
        {content}
      </Text>
      {start !== null && (
        <WordPopup
          text={text}
          lang={lang}
          start={start}
          known={known}
          onClose={() => setTapped(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  tapped: {backgroundColor: colors.brand, color: colors.onAccent},
});

export default TappableText;
