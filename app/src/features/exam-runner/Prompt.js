import ExamText from './ExamText';
import Translation from './Translation';
import {useItemTranslation} from './useItemTranslation';

const Prompt = ({item}) => {
  const {lang, prompt} = useItemTranslation(item);
  return (
    <>
      <ExamText variant={item.options ? 'label' : 'body'} text={item.prompt} />
      <Translation lang={lang} text={prompt} />
    </>
  );
};

export default Prompt;
