import assert from 'node:assert/strict';
import {test} from 'node:test';
import {shelfOf} from './index.js';

const story = (id, level, seriesId = null, season = null, episode = null) => ({
  id,
  lang: 'fr',
  level,
  seriesId,
  season,
  episode,
});
const library = {
  series: [{id: 'saga', level: 'A2'}],
  stories: [
    story('hard', 'C1'),
    story('s2e1', 'B1', 'saga', 2, 1),
    story('s1e10', 'A2', 'saga', 1, 10),
    story('s1e2', 'A2', 'saga', 1, 2),
    story('orphan', 'B1', 'archived', 1, 1),
    story('easy', 'A1'),
  ],
};
const shelf = filters =>
  shelfOf(library, filters).map(
    ({id, seasons}) =>
      seasons?.map(({episodes}) => episodes.map(each => each.id)) ?? id,
  );

test('the shelf goes from easy to hard, with series in seasons and episodes', () => {
  assert.deepEqual(shelf({}), [
    'easy',
    'orphan',
    'hard',
    [['s1e2', 's1e10'], ['s2e1']],
  ]);
});

test('filters apply to episodes too', () => {
  assert.deepEqual(shelf({level: 'B1'}), ['orphan', [['s2e1']]]);
  assert.deepEqual(shelf({lang: 'en'}), []);
});
