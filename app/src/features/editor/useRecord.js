import {useRef, useState} from 'react';
import {useTask} from '../../components';
import * as api from '../../services/api/editor';
import {KINDS} from './kinds';
import {isWithin, withValue, withoutHidden} from './paths';

/** The record being edited, its problems at the last save, and the ways to save it. */
export const useRecord = (kind, stored, onSaved) => {
  const [record, setRecord] = useState(stored.record);
  const [problems, setProblems] = useState([]);
  const lastStatus = useRef(null);
  const isChanged = record !== stored.record;

  const set = (path, value) => {
    setRecord(old => withValue(old, path, value));
    setProblems(old => old.filter(({field}) => !isWithin(field, path)));
  };

  const save = useTask(async (status, {overwrite} = {}) => {
    lastStatus.current = status;
    const {version} = overwrite ? await api.getRecord(kind, record.id) : stored;
    const draft = {
      record: withoutHidden(KINDS.get(kind).fields, record),
      status,
      version,
    };
    try {
      await (status === 'archived' && !isChanged
        ? api.setRecordStatus(kind, record.id, {status, version})
        : api.saveRecord(kind, draft));
    } catch (error) {
      const isFaulty = error.code === 'content_problems';
      setProblems(
        isFaulty ? (await api.checkRecord(kind, draft)).problems : [],
      );
      throw error;
    }
    onSaved(status);
  });

  const overwrite = () => save.run(lastStatus.current, {overwrite: true});
  return {record, problems, isChanged, set, save, overwrite};
};
