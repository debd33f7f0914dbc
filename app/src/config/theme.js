import {Appearance} from 'react-native';

const LIGHT = {
  page: '#DBF6FF',
  panel: '#FFFFFF',
  inset: '#F0F8FF',
  line: '#B5DAEC',
  outline: '#66899E',
  text: '#1C5B83',
  muted: '#4A6B80',
  link: '#0A66A8',
  error: '#B3261E',
  errorGround: '#FFECE9',
  success: '#0B6B4F',
  successGround: '#DDFAF0',
  warningGround: '#FFF4CF',
  navy: '#1C5B83',
  scrim: 'rgba(11, 47, 71, 0.55)',
};

const DARK = {
  page: '#0A2233',
  panel: '#143A54',
  inset: '#0F2E44',
  line: '#2C5B7A',
  outline: '#6790AB',
  text: '#E3F5FF',
  muted: '#A5C6DA',
  link: '#7CD0FF',
  error: '#FFB4AB',
  errorGround: '#4A1F1C',
  success: '#7BEBC8',
  successGround: '#0E4034',
  warningGround: '#453808',
  navy: '#2A6C96',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

// Read once, so that styles stay static: a change of the system's theme shows at the next start.
export const isDark = Appearance.getColorScheme() === 'dark';

export const colors = {
  ...(isDark ? DARK : LIGHT),
  action: '#39B8FF',
  onAccent: '#0B2F47',
  onNavy: '#FFFFFF',
  brand: '#FFCB3A',
  coral: '#FF7A69',
  yellow: '#FCC40B',
  green: '#0ED89E',
  cyan: '#44DCF8',
};

export const ratingColors = {
  again: colors.coral,
  hard: colors.yellow,
  good: colors.green,
  easy: colors.cyan,
};

export const skillColors = {
  listening: colors.cyan,
  reading: colors.yellow,
  writing: colors.coral,
  speaking: colors.green,
};

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const radius = {chip: 18, button: 15, card: 20, field: 24, main: 40};

export const size = {touch: 48, button: 57, column: 720};

export const shadow = {boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)'};

// Before the learner's own scale.
export const type = {
  display: {size: 56, weight: '600'},
  card: {size: 34, weight: '500'},
  title: {size: 24, weight: '600'},
  phrase: {size: 24, weight: '500'},
  heading: {size: 20, weight: '600'},
  button: {size: 20, weight: '500'},
  label: {size: 18, weight: '500'},
  body: {size: 18, weight: '400'},
  small: {size: 15, weight: '400'},
  tab: {size: 13, weight: '500'},
};

export const arabicFonts = {
  regular: 'Vazirmatn_400Regular',
  strong: 'Vazirmatn_600SemiBold',
};
