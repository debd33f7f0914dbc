import plugin from 'fastify-plugin';
import {Lexicon} from '../lexicon/index.js';

export default plugin(async app => {
  app.decorate('lexicon', new Lexicon(app.settings));
});
