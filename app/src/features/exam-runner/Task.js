import {Panel} from '../../components';
import Material from './Material';
import Prompt from './Prompt';

/** What a Writing or Speaking task sets out. */
const Task = ({page: {set, items}, inset}) => (
  <>
    <Material set={set} inset={inset} />
    <Panel inset={inset}>
      <Prompt item={items[0]} />
    </Panel>
  </>
);

export default Task;
