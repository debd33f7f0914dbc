import {EDITOR_LIMITS} from '#core/editor';
import {PARTS_OF_SPEECH} from '../../lexicon/index.js';
import {communityDeckKind} from '../community/kind.js';
import {GRAMMAR_RULES, SENTENCE_SETS} from '../sentences/guide.js';
import {proposeAnalysis} from '../sentences/propose.js';
import {seriesKind} from '../stories/kinds.js';
import {Listing} from './Listing.js';
import * as schemas from './schemas.js';
import {Shelf} from './Shelf.js';
import {SHELVES} from './shelves.js';
import {importPairs} from './tatoeba.js';

const forStaff = (schema, bodyLimit = EDITOR_LIMITS.recordBytes) => ({
  config: {staff: true},
  bodyLimit,
  schema,
});

const addShelf = (app, description) => {
  const shelf = new Shelf(app.content, description);
  const listing = new Listing(app.db, description.kind.name, description.brief);
  const schema = schemas.shelfSchemas(description.noun);
  const all = `/editor/${description.path}`;
  const one = `${all}/:id`;

  app.get(all, forStaff(schema.list), ({query}) => listing.search(query));
  app.get(one, forStaff(schema.read), ({params}) => shelf.read(params.id));
  app.post(all, forStaff(schema.create), async ({body}, reply) =>
    reply.code(201).send(await shelf.save({...body, version: 0})),
  );
  app.put(one, forStaff(schema.edit), ({params, body}) =>
    shelf.save({...body, record: {...body.record, id: params.id}}),
  );
  app.patch(one, forStaff(schema.setStatus), ({params, body}) =>
    shelf.setStatus(params.id, body),
  );
  app.post(`${all}/check`, forStaff(schema.check), async ({body}) => ({
    problems: await shelf.problems(body),
  }));
};

export default async app => {
  SHELVES.forEach(description => addShelf(app, description));

  app.get('/editor/choices', forStaff(schemas.choices), async () => ({
    sets: SENTENCE_SETS,
    rules: GRAMMAR_RULES.map(({id, titles}) => ({id, titles})),
    partsOfSpeech: PARTS_OF_SPEECH,
    series: await app.content.published(seriesKind.name),
    mostCards: communityDeckKind.schema.properties.cards.maxItems,
  }));

  app.post(
    '/editor/sentences/analysis',
    forStaff(schemas.analysis),
    async ({body}) => proposeAnalysis(app.lexicon, body.fr),
  );

  app.post(
    '/editor/sentences/tatoeba',
    // Room for the largest file once it is escaped as JSON.
    forStaff(schemas.pairs, 2 * EDITOR_LIMITS.pairFileBytes),
    ({body}) => importPairs(app.content, body),
  );
};
