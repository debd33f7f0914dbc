import {Text} from '../../components';
import {usePaper} from './PaperContext';

/** Without `lang` it is in Canada's other official language. */
const Translation = ({text, lang}) => {
  const paper = usePaper();
  const into = lang ?? (paper.lang === 'en' ? 'fr' : 'en');
  return (
    Boolean(text) &&
    paper.translatesInto(into) && (
      <Text paragraph variant="small" tone="muted" lang={into}>
        {text}
      </Text>
    )
  );
};

export default Translation;
