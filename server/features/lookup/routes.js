import {loadWordLists} from '../../lexicon/index.js';
import {lookUp} from './schemas.js';

export default async app => {
  // Or the first lookup would wait for them.
  app.addHook('onListen', async () => {
    loadWordLists();
  });

  app.get('/lookup', {schema: lookUp}, async ({query}) => ({
    entries: app.lexicon.lookup(query),
  }));
};
