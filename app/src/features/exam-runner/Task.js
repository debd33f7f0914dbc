import {Panel} from '../../components';
import Material from './Material';
import Prompt from './Prompt';

/** What a Writing or Speaking task sets out. The prompt comes first, since a picture fills a phone. */
const Task = ({page: {set, items}, inset}) => (
  <>
    <Panel inset={inset}>
      <Prompt item={items[0]} />
    </Panel>
    <Material set={set} inset={inset} />
  </>
);

export default Task;
