import {request} from './request';

const FILE_TIMEOUT_MS = 120_000;

/** (kind, {q, status, offset, limit}) → {total, records} */
export const listRecords = (kind, query) =>
  request('GET', `/editor/${kind}`, {query});

/** (kind, id) → {record, status, version} */
export const getRecord = (kind, id) =>
  request('GET', `/editor/${kind}/${encodeURIComponent(id)}`);

/** (kind, {record, status, version: 0 when new}) → the same, as stored. */
export const saveRecord = (kind, body) =>
  body.version
    ? request('PUT', `/editor/${kind}/${body.record.id}`, {body})
    : request('POST', `/editor/${kind}`, {body});

/** (kind, id, {status, version}) → {record, status, version} */
export const setRecordStatus = (kind, id, body) =>
  request('PATCH', `/editor/${kind}/${id}`, {body});

/** (kind, {record, status}) → {problems: [{field, message}]} */
export const checkRecord = (kind, body) =>
  request('POST', `/editor/${kind}/check`, {body});

/** () → {sets, rules, partsOfSpeech, series, mostCards} */
export const getChoices = () => request('GET', '/editor/choices');

/** (French sentence) → {tokens, rules} */
export const proposeAnalysis = fr =>
  request('POST', '/editor/sentences/analysis', {body: {fr}});

/** ({text, frenchFirst}) → {added, known, skipped} */
export const importPairs = body =>
  request('POST', '/editor/sentences/tatoeba', {
    body,
    timeoutMs: FILE_TIMEOUT_MS,
  });

/** ('audio' | 'image', browser File) → {url} */
export const uploadMedia = (type, file) => {
  const body = new FormData();
  body.append('file', file);
  return request('POST', '/editor/media', {
    body,
    query: {type},
    timeoutMs: FILE_TIMEOUT_MS,
  });
};
