import {colors, size} from '../config/theme';

const style = {
  flex: 1,
  minWidth: 0,
  height: size.touch,
  margin: 0,
  accentColor: colors.link,
};

// The browser's own slider works with a keyboard and mirrors by itself.
const Slider = ({label, onChange, ...range}) => (
  <input
    type="range"
    aria-label={label}
    style={style}
    onChange={event => onChange(Number(event.target.value))}
    {...range}
  />
);

export default Slider;
