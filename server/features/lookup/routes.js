import {lookUp} from './schemas.js';

export default async app => {
  app.get('/lookup', {schema: lookUp}, async ({query}) => ({
    entries: app.lexicon.lookup(query),
  }));
};
