import Chip from './Chip';
import Labelled from './Labelled';
import Row from './Row';

/** One of a few `options`, each {value, label}. */
const Choice = ({options, value, onChange, ...labels}) => (
  <Labelled {...labels}>
    <Row role="radiogroup" aria-label={labels.label}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          lang={option.lang}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  </Labelled>
);

export default Choice;
