import {useState} from 'react';
import {fetchSentences} from '../../services/api/sentences';
import {useRemote} from '../../store/useRemote';
import {preferredMeaningLang} from '../word-popup';

// The reply is large, so a screen starts from the last one's copy and does not wait for the stored one.
let latest;

const download = async () => fetchSentences(await preferredMeaningLang());

/** ({reuse?}) → `useRemote`'s state for `GET /sentences`. `reuse` keeps the last screen's copy as it is. */
export const useSentences = ({reuse} = {}) => {
  const [reused] = useState(reuse && latest);
  // The key leaves out the meanings' language, so that the trainer still opens offline after it changes.
  const remote = useRemote(
    'sentences',
    reused ? async () => reused : download,
    {keep: !reused},
  );
  latest = remote.data ?? latest;
  return {...remote, data: latest};
};

/** (the server's reply, setId) → that set's sentences, in order. */
export const sentencesOf = ({sentences}, setId) =>
  sentences.filter(sentence => sentence.setId === setId);
