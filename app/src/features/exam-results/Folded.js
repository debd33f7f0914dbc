import {useState} from 'react';
import {Button} from '../../components';

const Folded = ({label, children}) => {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="quiet"
        icon={isOpen ? 'chevron-up' : 'chevron-down'}
        label={label}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && children}
    </>
  );
};

export default Folded;
