import {BarChart, Panel, Text} from '../../components';

/** One statistic: its name, its headline figure, its chart and a line on how it is counted. */
const ChartPanel = ({title, figure, note, ...chart}) => (
  <Panel>
    <Text variant="heading">{title}</Text>
    {Boolean(figure) && <Text variant="phrase">{figure}</Text>}
    <BarChart label={title} {...chart} />
    {Boolean(note) && (
      <Text variant="small" tone="muted">
        {note}
      </Text>
    )}
  </Panel>
);

export default ChartPanel;
