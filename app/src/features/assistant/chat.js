import {create} from 'zustand';
import * as api from '../../services/api/assistant';
import {newId} from '../../services/ids';
import {accountValue} from '../../store/accountValue';
import {refreshProfile} from '../../store/profile';
import {useSession} from '../../store/session';
import {showError} from '../../store/toast';
import {syncNow} from '../../store/sync';

/** A turn is {asked, reply?, isLocal?}: the server may not have a local one. */
export const chat = accountValue('chat', {turns: [], earlier: null});

/** By message id: {sentAt} while it is on its way, or {error}. */
export const useDeliveries = create(() => ({}));

const turnsOf = messages =>
  messages
    .filter(message => message.role === 'user')
    .map(asked => ({
      asked,
      reply: messages.find(({replyTo}) => replyTo === asked.id),
    }));

const withId = (turns, id) => turns.find(turn => turn.asked.id === id);

/** () → update(chat → changed fields), which does nothing once another account has signed in. */
const updater = () => {
  const accountId = () => useSession.getState().user?.id;
  const owner = accountId();
  return change =>
    owner === accountId() &&
    chat.set({...chat.get(), ...change(chat.get())}).catch(showError);
};

const withReply =
  reply =>
  ({turns}) => ({
    turns: turns.map(turn =>
      turn.asked.id === reply.replyTo ? {asked: turn.asked, reply} : turn,
    ),
  });

/** Takes the server's latest page, keeping what it lacks and what changed while it was asked. */
export const refreshChat = async () => {
  const update = updater();
  await chat.loaded();
  const before = chat.get().turns;
  const {messages, earlier} = await api.fetchMessages();
  const fetched = turnsOf(messages);
  await update(({turns}) => {
    const changed = turns.filter(turn => !before.includes(turn));
    const missing = turns.filter(
      turn =>
        (turn.isLocal || changed.includes(turn)) &&
        !withId(fetched, turn.asked.id),
    );
    return {
      earlier,
      turns: [
        ...fetched.map(turn => withId(changed, turn.asked.id) ?? turn),
        ...missing,
      ],
    };
  });
  return true;
};

export const loadEarlier = async () => {
  const update = updater();
  const {messages, earlier} = await api.fetchMessages(chat.get().earlier);
  const older = turnsOf(messages);
  await update(({turns}) => ({
    earlier,
    turns: [...older, ...turns.filter(turn => !withId(older, turn.asked.id))],
  }));
};

/** Sends a message that is already in the chat. Safe to repeat, since it keeps its id. */
export const deliver = async asked => {
  const update = updater();
  const delivery = {sentAt: Date.now()};
  useDeliveries.setState({[asked.id]: delivery});
  try {
    const {message} = await api.postMessage(asked);
    update(withReply(message));
    if (message.result.kind === 'deck') {
      syncNow();
    }
  } catch (error) {
    // A Retry that was tapped meanwhile is still on its way.
    if (useDeliveries.getState()[asked.id] === delivery) {
      useDeliveries.setState({[asked.id]: {error}});
    }
    if (error.code === 'consent_required') {
      refreshProfile().catch(showError);
    }
  }
};

/** ({text, lang, skill?, level?}) */
export const sendMessage = fields => {
  const asked = {...fields, id: newId()};
  updater()(({turns}) => ({turns: [...turns, {asked, isLocal: true}]}));
  return deliver(asked);
};

export const answerQuestion = async (id, answer) => {
  const update = updater();
  await update(withReply((await api.postAnswer(id, answer)).message));
};

export const clearChat = async () => {
  const update = updater();
  await api.deleteMessages();
  await update(() => ({turns: [], earlier: null}));
};
