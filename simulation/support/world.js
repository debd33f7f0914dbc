import {afterEach, beforeEach} from 'node:test';
import {MINUTE_MS} from '#core';
import {startServer} from '../../server/testing/server.js';
import {inProcess} from './servers.js';
import {holdTime} from './time.js';

/** () → {app, server, wait(minutes)}: the real server, with time held still in each test of the file. */
export const startWorld = async () => {
  const {app} = await startServer();
  let time;
  beforeEach(() => {
    time = holdTime(Date.UTC(2027, 0, 11, 17));
  });
  afterEach(() => time.stop());
  return {
    app,
    server: inProcess(app),
    wait: minutes => time.advance(minutes * MINUTE_MS),
  };
};
