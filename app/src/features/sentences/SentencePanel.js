import {Panel, Text} from '../../components';
import {TappableText} from '../word-popup';
import PlayButtons from './PlayButtons';

/** What the mode shows as the question, and once `revealed`, the sentence in both languages. */
const SentencePanel = ({sentence, mode, revealed}) => (
  <Panel main>
    {(revealed || mode === 'meaning') && (
      <TappableText
        text={sentence.fr}
        lang="fr"
        variant="phrase"
        plain={!revealed}
      />
    )}
    {(revealed || mode === 'write') && (
      <Text paragraph lang="en" variant={revealed ? 'body' : 'phrase'}>
        {sentence.en}
      </Text>
    )}
    {(revealed || mode !== 'write') && (
      <PlayButtons sentence={sentence} autoplay={mode === 'listen'} />
    )}
    {Boolean(revealed && sentence.credit) && (
      <Text variant="small" tone="muted">
        {sentence.credit}
      </Text>
    )}
  </Panel>
);

export default SentencePanel;
