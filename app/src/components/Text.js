import {Children, createContext, memo, useContext} from 'react';
import {Text as NativeText, StyleSheet} from 'react-native';
import {colors} from '../config/theme';
import {useTextStyle} from './useTextStyle';

const InsideText = createContext(false);

const wordsOf = children =>
  typeof children === 'string'
    ? children
    : Children.toArray(children)
        .map(child =>
          typeof child === 'object' ? wordsOf(child.props.children) : child,
        )
        .join('');

const Block = ({
  variant = 'body',
  tone = 'text',
  center,
  paragraph,
  lang,
  style,
  children,
  ...rest
}) => {
  const own = useTextStyle(
    wordsOf(children),
    variant,
    Boolean(lang),
    paragraph,
  );
  return (
    <NativeText
      dir={own.direction}
      lang={lang}
      accessibilityLanguage={lang}
      role={
        variant === 'title' || variant === 'heading' ? 'heading' : undefined
      }
      allowFontScaling={false}
      style={[
        styles.block,
        own.style,
        {color: colors[tone]},
        center && styles.center,
        style,
      ]}
      {...rest}>
      <InsideText value>{children}</InsideText>
    </NativeText>
  );
};

const Span = ({tone, style, ...rest}) => (
  <NativeText style={[tone && {color: colors[tone]}, style]} {...rest} />
);

/**
 * `variant` is a key of the theme's `type` and `tone` one of its `colors`. Give `lang` for anything
 * that is not interface text; a `paragraph` of it starts at its own language's side.
 * Inside another Text it is a span, which takes only `tone` and `style`.
 */
const Text = props =>
  useContext(InsideText) ? <Span {...props} /> : <Block {...props} />;

const styles = StyleSheet.create({
  block: {minWidth: 0, maxWidth: '100%'},
  center: {textAlign: 'center'},
});

export default memo(Text);
