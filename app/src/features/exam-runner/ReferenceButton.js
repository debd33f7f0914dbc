import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {IconButton, Sheet} from '../../components';
import Material from './Material';
import Task from './Task';

/** Shows the passage or task again, without losing the place in the questions or the text. */
const ReferenceButton = ({page}) => {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const isTask = page.set.skill === 'writing';
  if (!isTask && !(page.set.skill === 'reading' && page.items.length > 1)) {
    return null;
  }
  const label = t(isTask ? 'exams.seeTask' : 'exams.seePassage');
  const open = () => {
    Keyboard.dismiss();
    setOpen(true);
  };
  return (
    <>
      <IconButton icon="file-text" label={label} onPress={open} />
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          {isTask ? <Task page={page} /> : <Material set={page.set} />}
        </Sheet>
      )}
    </>
  );
};

export default ReferenceButton;
