import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Remote, Screen} from '../../components';
import {getChoices, getRecord} from '../../services/api/editor';
import {newId} from '../../services/ids';
import {useRemote} from '../../store/useRemote';
import RecordForm from './RecordForm';
import {KINDS} from './kinds';

const load = async (kind, id, idIfNew) => {
  const {blank, prepare = record => record} = KINDS.get(kind);
  const [choices, stored] = await Promise.all([
    getChoices(),
    id
      ? getRecord(kind, id)
      : {record: blank(idIfNew), status: 'published', version: 0},
  ]);
  return {choices, stored: {...stored, record: await prepare(stored.record)}};
};

const RecordScreen = ({route: {params}}) => {
  const {t} = useTranslation();
  const {kind, id} = params;
  // Sentences are practised in the order of their ids, so new ones follow the starter set's.
  const [idIfNew] = useState(
    () => `z${Date.now().toString(36)}${newId().slice(0, 6)}`,
  );
  const state = useRemote(
    `editor/${kind}/${id}`,
    async () => (KINDS.has(kind) ? load(kind, id, idIfNew) : null),
    {keep: false},
  );
  return state.data ? (
    <RecordForm kind={kind} {...state.data} />
  ) : (
    <Screen title={t('editor.title')}>
      <Remote state={state}>
        {() => <EmptyState title={t('errors.not_found')} />}
      </Remote>
    </Screen>
  );
};

export default RecordScreen;
