import {getSentences} from '../../services/api/sentences';
import {useRemote} from '../../store/useRemote';

export const useSentences = () => useRemote('sentences', getSentences);

/** (the server's reply, setId) → that set's sentences, in order. */
export const sentencesOf = ({sentences}, setId) =>
  sentences.filter(sentence => sentence.setId === setId);
