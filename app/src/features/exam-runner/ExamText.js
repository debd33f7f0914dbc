import {memo} from 'react';
import {Text} from '../../components';
import {TappableText} from '../word-popup';
import {usePaper} from './PaperContext';

/** Text in the exam's language. */
const ExamText = ({text, ...rest}) => {
  const {lang, isAided} = usePaper();
  return isAided ? (
    <TappableText text={text} lang={lang} {...rest} />
  ) : (
    <Text paragraph lang={lang} {...rest}>
      {text}
    </Text>
  );
};

export default memo(ExamText);
