import {partsOf} from '@exam-prep/core/exams';
import {Fragment, memo} from 'react';
import {Panel} from '../../components';
import {useLargeText} from '../../store/settings';
import ExamText from './ExamText';
import Picture from './Picture';
import Translation from './Translation';

const paragraphsOf = text => (text ? text.split('\n\n') : []);

/** A set's picture and passage. */
const Material = ({set, inset}) => {
  const {skill, picture, passage, passageTranslation} = set;
  // The print in a picture does not grow with the text. A scene's description would be the answer.
  const isSpelledOut =
    useLargeText() && (skill === 'reading' || partsOf(set)[0].isPictureText);
  if (!picture && !passage) {
    return null;
  }
  const paragraphs = paragraphsOf(passage);
  const translated = paragraphsOf(passageTranslation);
  const isAligned = translated.length === paragraphs.length;
  return (
    <Panel inset={inset}>
      {picture && <Picture picture={picture} />}
      {picture && isSpelledOut && <ExamText text={picture.description} />}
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
