import {recordingPath} from '../../services/api/exams';
import {connection, serverLink} from '../../services/api/request';
import {attemptFiles} from '../../services/attemptFiles';
import {storage} from '../../services/storage';
import {useSession} from '../../store/session';
import {SITTING_KEY} from './sittings';

const AT_ONCE = 6;

const nameOf = url => url.replaceAll('/', '_');

// An iPhone plays a file by its extension; a browser goes by the stored type.
export const answerName = itemId => `${itemId}.m4a`;

const mediaOf = ({sets, items}) =>
  [
    ...sets.flatMap(set => [
      set.picture?.url,
      ...set.recordings.map(one => one.audioUrl),
    ]),
    ...items.map(item => item.spokenPrompt?.audioUrl),
  ].filter(Boolean);

// Its files arrive before its sitting is stored.
let startingId = null;

/** Fetches a paper's audio and pictures, so that it can be sat offline. */
export const downloadMedia = async (paper, onProgress) => {
  startingId = paper.attempt.id;
  const urls = [...new Set(mediaOf(paper))];
  for (let done = 0; done < urls.length; done += AT_ONCE) {
    onProgress(done / urls.length);
    await Promise.all(
      urls
        .slice(done, done + AT_ONCE)
        .map(url =>
          attemptFiles.download(paper.attempt.id, nameOf(url), serverLink(url)),
        ),
    );
  }
};

/** (attemptId, url of a recording or picture) → the device's copy, or else the server's. */
export const mediaAddress = async (attemptId, url) =>
  (await attemptFiles.address(attemptId, nameOf(url))) ?? serverLink(url);

/** (attemptId, itemId) → the learner's spoken answer, fetched again if the device has let it go. */
export const answerAddress = async (attemptId, itemId) => {
  const file = [attemptId, answerName(itemId)];
  if (!(await attemptFiles.address(...file))) {
    await attemptFiles.download(
      ...file,
      serverLink(recordingPath(attemptId, itemId)),
      {
        authorization: `Bearer ${connection.token}`,
      },
    );
  }
  return attemptFiles.address(...file);
};

/** Removes the files of attempts that no account on this device is still holding. */
export const pruneMedia = async () => {
  const keys = await storage.keys('account/');
  await attemptFiles.prune(
    id => id === startingId || keys.some(key => key.endsWith(SITTING_KEY + id)),
  );
};

// A deleted account's recordings are gone by the next start or sign-in.
useSession.subscribe(({status}, before) => {
  if (status !== before.status && status !== 'loading') {
    startingId = null;
    pruneMedia().catch(() => {});
  }
});
