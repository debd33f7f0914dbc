import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ListRow, Notice, Remote} from '../../components';
import {listRecords} from '../../services/api/editor';
import {useRemote} from '../../store/useRemote';
import Pager, {PAGE_SIZE} from './Pager';
import {KINDS} from './kinds';

const RecordList = ({kind, query, isFocused, onOpen}) => {
  const {t} = useTranslation();
  const [offset, setOffset] = useState(0);
  const page = useRemote(
    `editor/${offset}`,
    () => listRecords(kind, {...query, offset, limit: PAGE_SIZE}),
    {keep: false},
  );
  const {reload} = page;
  const wasCovered = useRef(false);
  useEffect(() => {
    if (isFocused && wasCovered.current) {
      reload();
    }
    wasCovered.current = !isFocused;
  }, [isFocused, reload]);

  return (
    <Remote state={page}>
      {({records, total}) => (
        <>
          <Notice error={page.error} />
          <Pager offset={offset} total={total} onChange={setOffset} />
          {records.map(record => {
            const [title, detail] = KINDS.get(kind).line(record);
            return (
              <ListRow
                key={record.id}
                title={title || t('editor.untitled')}
                lang={record.lang ?? 'fr'}
                detail={detail}
                onPress={() => onOpen(record.id)}
              />
            );
          })}
          {total === 0 && (
            <EmptyState
              title={t(query.q ? 'common.noMatch' : 'editor.empty')}
            />
          )}
        </>
      )}
    </Remote>
  );
};

export default RecordList;
