import {Text} from '../../components';
import {usePaper} from './PaperContext';

/** Without `lang` it is in Canada's other official language. */
const Translation = ({text, lang}) => {
  const paper = usePaper();
  return (
    Boolean(paper.isTranslated && text) && (
      <Text
        paragraph
        variant="small"
        tone="muted"
        lang={lang ?? (paper.lang === 'en' ? 'fr' : 'en')}>
        {text}
      </Text>
    )
  );
};

export default Translation;
