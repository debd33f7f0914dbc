import {Fragment, memo} from 'react';
import {Panel} from '../../components';
import ExamText from './ExamText';
import Picture from './Picture';
import Translation from './Translation';

const paragraphsOf = text => (text ? text.split('\n\n') : []);

/** A set's picture and passage. */
const Material = ({set: {picture, passage, passageTranslation}, inset}) => {
  if (!picture && !passage) {
    return null;
  }
  const paragraphs = paragraphsOf(passage);
  const translated = paragraphsOf(passageTranslation);
  const isAligned = translated.length === paragraphs.length;
  return (
    <Panel inset={inset}>
      {picture && <Picture picture={picture} />}
      {paragraphs.map((paragraph, index) => (
        <Fragment key={index}>
          <ExamText text={paragraph} />
          {isAligned && <Translation text={translated[index]} />}
        </Fragment>
      ))}
      {!isAligned && <Translation text={passageTranslation} />}
    </Panel>
  );
};

export default memo(Material);
