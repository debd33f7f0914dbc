import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';

const FIRST = 3;
const MORE = 50;

/** The first of `items`, each drawn by `children(item, index)`, with a button for more. */
const FirstFew = ({items, children}) => {
  const {t} = useTranslation();
  const [shown, setShown] = useState(FIRST);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          kind="quiet"
          label={t('import.more', {n: items.length - shown})}
          onPress={() => setShown(shown + MORE)}
        />
      )}
    </>
  );
};

export default FirstFew;
