import {fetchSentences} from '../../services/api/sentences';
import {useRemote} from '../../store/useRemote';
import {preferredMeaningLang} from '../word-popup';

// The reply is large, so the next screen starts from this copy and does not wait for the stored one.
let latest;

/** () → `useRemote`'s state for `GET /sentences`. */
export const useSentences = () => {
  // The key leaves out the meanings' language, so that the trainer still opens offline after it changes.
  const remote = useRemote('sentences', async () =>
    fetchSentences(await preferredMeaningLang()),
  );
  latest = remote.data ?? latest;
  return {...remote, data: latest};
};

/** (the server's reply, setId) → that set's sentences, in order. */
export const sentencesOf = ({sentences}, setId) =>
  sentences.filter(sentence => sentence.setId === setId);
