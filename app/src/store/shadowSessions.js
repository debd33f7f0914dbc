import {toIso} from '@exam-prep/core';
import * as api from '../services/api/listening';
import {newId} from '../services/ids';
import {inTurn} from '../services/inTurn';
import {accountValue} from './accountValue';
import {useCollectionStore} from './collection';
import {useSession} from './session';
import {addSyncTask, setWaiting, useSync} from './sync';

// By deck and mode. One that the server has yet to see is marked `unsent`.
const sessions = accountValue('shadow-sessions', {});

const keyOf = ({deckId, mode}) => `${deckId}/${mode}`;
const unsent = () => Object.values(sessions.get()).filter(one => one.unsent);
const countUnsent = () => setWaiting('listening', unsent().length);
const currentUser = () => useSession.getState().user?.id;

const store = changed => {
  const stored = sessions.set({...sessions.get(), ...changed});
  countUnsent();
  return stored;
};

const send = async userId => {
  for (const session of unsent()) {
    const reply = await api.postShadowSession(session).catch(error => {
      if (error.code !== 'not_found') {
        throw error;
      }
      // Its deck is deleted, unless that is itself still waiting to be sent.
      const isDeleted = useCollectionStore.getState().unsent === 0;
      return {session: {...session, unsent: !isDeleted}};
    });
    if (currentUser() !== userId) {
      return;
    }
    if (sessions.get()[keyOf(session)] === session) {
      await store({[keyOf(session)]: reply.session});
    }
  }
};

let fetchedFor = null;

const fetchAll = async userId => {
  const reply = await api.getShadowSessions();
  if (currentUser() === userId) {
    fetchedFor = userId;
    await store(
      Object.fromEntries(
        reply.sessions
          .map(session => [keyOf(session), session])
          .filter(([key]) => !sessions.get()[key]?.unsent),
      ),
    );
  }
};

const nextInTurn = inTurn();

const exchange = () =>
  nextInTurn(async () => {
    await sessions.loaded();
    const userId = currentUser();
    if (userId) {
      countUnsent();
      await send(userId);
      await (fetchedFor !== userId && fetchAll(userId));
    }
  });

addSyncTask(exchange);
useSession.subscribe(({user}) => {
  fetchedFor = user ? fetchedFor : null;
});

// What fails here is tried again with every sync.
const exchangeIfOnline = () =>
  useSync.getState().online && exchange().catch(() => {});

/** Resolves once this device's own sessions are read, and asks the server for later ones. */
export const loadShadowSessions = () => {
  fetchedFor = null;
  exchangeIfOnline();
  return sessions.loaded();
};

/** ({deckId, mode}) → its ShadowSession, or undefined. */
export const useShadowSession = run => sessions.use()[keyOf(run)];

/** ({deckId, mode}, its place and settings) */
export const saveShadowSession = async (run, fields) => {
  const id = sessions.get()[keyOf(run)]?.id ?? newId();
  const updatedAt = toIso(Date.now());
  const stored = store({
    [keyOf(run)]: {id, ...run, ...fields, updatedAt, unsent: true},
  });
  exchangeIfOnline();
  await stored;
};
