import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, Remote, Screen} from '../../components';
import {useOnline} from '../../store/sync';
import {useRemote} from '../../store/useRemote';
import ClearButton from './ClearButton';
import Composer from './Composer';
import SuggestionSheet from './SuggestionSheet';
import Suggestions from './Suggestions';
import Transcript from './Transcript';
import {chat, refreshChat, sendMessage} from './chat';
import {changeDraft, useStudiedLanguage} from './draft';

const TYPED_SKILLS = ['explain', 'correct'];

const ChatScreen = () => {
  const {t} = useTranslation();
  const {turns, earlier} = chat.use();
  const history = useRemote('chat', refreshChat, {keep: false});
  const online = useOnline();
  const [lang] = useStudiedLanguage();
  const [sheet, setSheet] = useState(null);
  const box = useRef(null);

  const suggest = skill => {
    const isTyped = TYPED_SKILLS.includes(skill);
    setSheet(isTyped ? null : {skill});
    if (isTyped) {
      changeDraft({skill});
      // Once the sheet has gone, which would take the focus back.
      requestAnimationFrame(() => box.current?.focus());
    }
  };
  const send = fields => {
    setSheet(null);
    sendMessage({...fields, lang});
  };
  const isEmpty = turns.length === 0;

  return (
    <Screen
      title={t('tabs.assistant')}
      scroll={isEmpty}
      actions={!isEmpty && <ClearButton disabled={!online} />}
      footer={
        online ? (
          <Composer boxRef={box} onSend={send} onSuggest={() => setSheet({})} />
        ) : (
          <Notice kind="warning" icon="wifi-off" text={t('common.offline')} />
        )
      }>
      {isEmpty ? (
        <Remote state={online ? history : {data: true}}>
          {() => <Suggestions disabled={!online} onPick={suggest} />}
        </Remote>
      ) : (
        <Transcript turns={turns} hasEarlier={earlier !== null} />
      )}
      {sheet && online && (
        <SuggestionSheet
          skill={sheet.skill}
          lang={lang}
          onPick={suggest}
          onSend={send}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
};

export default ChatScreen;
