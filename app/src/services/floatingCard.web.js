import {hasRtlLetters} from '@exam-prep/core';
import {arabicFonts, radius, size, space, type} from '../config/theme';

const px = length => `${length}px`;

const add = (parent, tag, style) => {
  const element = parent.appendChild(parent.ownerDocument.createElement(tag));
  Object.assign(element.style, style);
  return element;
};

/** Builds the card in a window's empty page, and gives draw(face). */
const build = (page, onToggle) => {
  const fonts = document.getElementById('expo-generated-fonts');
  page.head.append(fonts?.cloneNode(true) ?? '');
  Object.assign(page.body.style, {
    display: 'flex',
    flexDirection: 'column',
    gap: px(space.sm),
    boxSizing: 'border-box',
    height: '100vh',
    margin: 0,
    padding: px(space.md),
    textAlign: 'center',
    overflowWrap: 'anywhere',
  });
  const progress = add(page.body, 'div');
  const sides = add(page.body, 'main', {
    flex: 1,
    overflowY: 'auto',
    alignContent: 'safe center',
  });
  const word = add(sides, 'div');
  const meaning = add(sides, 'div');
  const toggle = add(page.body, 'button', {
    flexShrink: 0,
    minHeight: px(size.touch),
    border: 0,
    borderRadius: px(radius.button),
    cursor: 'pointer',
  });
  toggle.addEventListener('click', onToggle);

  return face => {
    const write = (element, textContent, variant, color, lang = '') => {
      Object.assign(element, {textContent, lang, dir: 'auto'});
      Object.assign(element.style, {
        color,
        fontSize: px(type[variant].size * face.textScale),
        fontWeight: type[variant].weight,
        fontFamily: `${hasRtlLetters(textContent) ? `${arabicFonts.regular}, ` : ''}system-ui`,
      });
    };
    page.body.style.background = face.panel;
    toggle.style.background = face.action;
    write(progress, face.progress, 'small', face.muted);
    write(word, face.word, 'card', face.text, face.wordLang);
    write(meaning, face.meaning, 'body', face.text, face.meaningLang);
    write(toggle, face.toggleLabel, 'button', face.onAccent);
  };
};

export const openFloatingCard = async (face, {onToggle, onClose}) => {
  // A browser that has the window can still refuse it, as inside a frame.
  const floating = await window.documentPictureInPicture
    ?.requestWindow({
      width: 340,
      height: Math.round(100 + 120 * face.textScale),
    })
    .catch(() => null);
  if (!floating) {
    return 'unsupported';
  }
  const update = build(floating.document, onToggle);
  update(face);
  floating.addEventListener('pagehide', onClose);
  return {
    update,
    close: () => {
      floating.removeEventListener('pagehide', onClose);
      floating.close();
    },
  };
};

export const openOverlaySetting = async () => {};
