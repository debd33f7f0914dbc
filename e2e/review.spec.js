import {
  AWKWARD_WORDS,
  THREE_WORDS,
  button,
  checkLook,
  doubleTap,
  dueCount,
  expect,
  field,
  newLearner,
  press,
  rate,
  signIn,
  stringsFor,
  test,
  text,
} from './support/index.js';

const review = async (page, learner, words = THREE_WORDS, deck) => {
  await learner.addDeck(words, deck);
  await signIn(page, learner, 'review');
  await button(page, 'Show answer').waitFor();
};

const ratingsOf = learner =>
  expect.poll(async () =>
    (await learner.pull()).reviews.map(({rating}) => rating),
  );

const front = page => page.getByTestId('card-front');

test('a double tap on Show answer rates nothing, and on Good rates once', async ({
  page,
  learner,
}) => {
  await review(page, learner);
  await doubleTap(button(page, 'Show answer'));
  await expect(page.getByTestId('card-back')).toHaveText('bread');
  await doubleTap(button(page, /^Good,/));
  await expect(front(page)).toHaveText('eau');
  await expect(button(page, 'Show answer')).toBeEnabled();
  await ratingsOf(learner).toEqual(['good']);
});

test('the buttons show their intervals and never move', async ({
  page,
  learner,
}) => {
  await review(page, learner, [
    ['pain', 'bread'],
    ['long', 'a very long meaning '.repeat(90)],
  ]);
  const places = () =>
    Promise.all(
      ['Again, 10 min', 'Hard, 12 min', 'Good, 1 day', 'Easy, 3.3 days'].map(
        name => button(page, name).boundingBox(),
      ),
    );
  await front(page).click();
  const first = await places();
  await press(page, /^Good,/);
  await press(page, 'Show answer');
  expect(await places()).toEqual(first);
  await checkLook(page, 'review-long-answer');
  expect(new Set(first.map(({y}) => y)).size).toBe(1);
});

test('the question stays where it is when the answer appears', async ({
  page,
  learner,
}) => {
  await review(page, learner, AWKWARD_WORDS);
  const place = await front(page).boundingBox();
  await press(page, 'Show answer');
  await expect(button(page, /^Good,/)).toBeEnabled();
  expect((await front(page).boundingBox()).y).toBeCloseTo(place.y, 0);
});

test('at scale 2.0 the buttons are a 2×2 grid', async ({page, server}) => {
  await review(page, await newLearner(server.url, {textScale: 2}));
  await press(page, 'Show answer');
  const [again, hard, good, easy] = await Promise.all(
    [/^Again,/, /^Hard,/, /^Good,/, /^Easy,/].map(name =>
      button(page, name).boundingBox(),
    ),
  );
  expect([hard.y, easy.y, good.x, easy.x]).toEqual([
    again.y,
    good.y,
    again.x,
    hard.x,
  ]);
  expect(good.y).toBeGreaterThan(again.y);
});

test('a whole review takes only a keyboard', async ({page, learner}) => {
  await learner.addDeck(THREE_WORDS);
  await signIn(page, learner, 'home');
  const tabTo = name =>
    expect(async () => {
      await page.keyboard.press('Tab');
      await expect(button(page, name)).toBeFocused({timeout: 100});
    }).toPass({intervals: [0], timeout: 15_000});

  await page.setViewportSize({width: 1280, height: 800});
  await tabTo('Review');
  await page.keyboard.press('Enter');
  await expect(text(page, /^Space shows the answer/)).toBeVisible();
  for (const [word, key] of [
    ['pain', '4'],
    ['eau', '3'],
    ['lait', '2'],
  ]) {
    await expect(front(page)).toHaveText(word);
    await page.keyboard.press('1');
    await page.keyboard.press('Space');
    await page.getByTestId('card-back').waitFor();
    await page.keyboard.press(key);
  }
  await tabTo('Done');
  await page.keyboard.press('Enter');
  await expect(dueCount(page)).toHaveText('1');
  await ratingsOf(learner).toEqual(['easy', 'good', 'hard']);
});

test('Undo goes back many steps from the summary, also after a sync', async ({
  page,
  learner,
}) => {
  await review(page, learner);
  const {cards: before} = await learner.pull();
  for (const rating of ['Good', 'Easy', 'Good']) {
    await rate(page, rating);
  }
  await expect(page.getByTestId('total-good')).toHaveText('Good2');
  await expect(text(page, 'Next review: tomorrow')).toBeVisible();
  await ratingsOf(learner).toHaveLength(3);

  for (const word of ['lait', 'eau', 'pain']) {
    await press(page, 'Undo last rating');
    await expect(front(page)).toHaveText(word);
  }
  await expect(button(page, 'Undo last rating')).toBeDisabled();
  await ratingsOf(learner).toEqual([]);
  expect((await learner.pull()).cards).toEqual(
    expect.arrayContaining(
      before.map(card => ({...card, savedAt: expect.anything()})),
    ),
  );
});

test('waiting cards say when they return, and can be reviewed now', async ({
  page,
  learner,
}) => {
  await review(page, learner, THREE_WORDS.slice(0, 1));
  await rate(page, 'Again');
  await press(page, 'Done');
  await expect(dueCount(page)).toHaveText('1');
  await press(page, 'Review');
  await expect(text(page, 'Next review: in 10 min')).toBeVisible();
  await press(page, 'Review now');
  await rate(page, 'Good');
  await expect(text(page, 'All done for today')).toBeVisible();
});

test('a large pile stops after a round, and goes on when asked', async ({
  page,
  learner,
}) => {
  await review(
    page,
    learner,
    Array.from({length: 27}, (_, index) => [`mot ${index}`, 'word']),
  );
  for (let index = 0; index < 25; index += 1) {
    await expect(front(page)).toHaveText(`mot ${index}`);
    await page.keyboard.press('Space');
    await page.getByTestId('card-back').waitFor();
    await page.keyboard.press('3');
  }
  await expect(text(page, '2 still due today')).toBeVisible();
  await press(page, 'Next round');
  await expect(text(page, '1 of 2')).toBeVisible();
});

test('a card is mended in place, and swiped away', async ({page, learner}) => {
  await review(page, learner);
  await press(page, 'Show answer');
  await press(page, 'Edit card');
  await field(page, 'Back').fill('a loaf');
  await press(page, 'Save');
  await expect(text(page, 'a loaf', {exact: true})).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();

  await page.mouse.move(300, 330);
  await page.mouse.down();
  await page.mouse.move(60, 335, {steps: 12});
  await page.mouse.up();
  await expect(front(page)).toHaveText('eau');
  await expect(button(page, 'Show answer')).toBeVisible();
  await ratingsOf(learner).toEqual(['again']);

  await press(page, 'Edit card');
  await press(page, 'Delete card');
  await expect(front(page)).toHaveText('lait');
});

test('typing the word tells a missing accent from a wrong word, and the learner rates', async ({
  page,
  learner,
}) => {
  await review(
    page,
    learner,
    [
      ['élève', 'pupil'],
      ['école', 'school'],
    ],
    {typeAnswer: true},
  );
  for (const [typed, verdict] of [
    ['eleve', 'Almost: check the accents'],
    ['collège 1', 'Not the same'],
  ]) {
    await expect(field(page, 'Type the word')).toHaveValue('');
    await field(page, 'Type the word').pressSequentially(typed);
    await page.keyboard.press('Enter');
    await expect(text(page, verdict)).toBeVisible();
    await press(page, /^Good,/);
  }
  await ratingsOf(learner).toEqual(['good', 'good']);
});

test('at scale 2.0 the word is typed above the keyboard, and its verdict shows', async ({
  page,
  server,
}) => {
  const learner = await newLearner(server.url, {textScale: 2});
  await review(page, learner, AWKWARD_WORDS, {typeAnswer: true});
  await page.setViewportSize({width: 360, height: 420});
  const box = field(page, 'Type the word');
  await box.fill('le demenagement');
  for (const part of [page.getByTestId('card-back'), box]) {
    await expect(part).toBeInViewport({ratio: 0.99});
  }
  await page.keyboard.press('Enter');
  await page.setViewportSize({width: 360, height: 740});
  for (const part of [front(page), text(page, 'Almost: check the accents')]) {
    await expect(part).toBeInViewport({ratio: 0.99});
  }
});

test('a long answer is scrolled into view, and the next card starts at its top', async ({
  page,
  learner,
}) => {
  await page.setViewportSize({width: 360, height: 568});
  const long = 'un mot de plus, '.repeat(30);
  await review(page, learner, [
    [`1 ${long}`, 'first'],
    [`2 ${long}`, 'second'],
  ]);
  const top = async () => (await front(page).boundingBox()).y;
  const start = await top();
  await press(page, 'Show answer');
  await expect(page.getByTestId('card-back')).toBeInViewport();
  expect(await top()).toBeLessThan(start);
  await checkLook(page, 'review-long-question');
  await press(page, /^Good,/);
  await expect(front(page)).toHaveText(/^2/);
  expect(await top()).toBe(start);
});

for (const [uiLang, textScale, width, height] of [
  ['en', 1, 740, 360],
  ['ar', 1, 320, 568],
  ['fa', 2, 360, 740],
  ['fa', 2, 740, 420],
]) {
  test(`a word and its meaning show together: ${uiLang} at ${textScale}, ${width} × ${height}`, async ({
    page,
    server,
  }) => {
    const t = stringsFor(uiLang);
    const learner = await newLearner(server.url, {uiLang, textScale});
    await learner.addDeck(AWKWARD_WORDS);
    await page.setViewportSize({width, height});
    await signIn(page, learner, 'review');
    for (const [word] of AWKWARD_WORDS) {
      await expect(front(page)).toHaveText(word);
      await press(page, t('review.showAnswer'));
      const good = button(page, new RegExp(`^${t('rating.good')},`));
      await expect(good).toBeEnabled();
      for (const side of ['card-front', 'card-back']) {
        await expect(page.getByTestId(side)).toBeInViewport({ratio: 0.99});
      }
      await good.click();
    }
    await expect(button(page, t('review.undo'))).toBeInViewport();
  });
}

for (const [uiLang, word, direction] of [
  ['en', 'مرحبا!', 'rtl'],
  ['fa', 'Ça va ?', 'ltr'],
]) {
  test(`"${word}" keeps its own direction in the ${uiLang} interface`, async ({
    page,
    server,
  }) => {
    const learner = await newLearner(server.url, {uiLang});
    await learner.addDeck([[word, 'x']]);
    await signIn(page, learner, 'review');
    await expect(front(page)).toHaveCSS('direction', direction);
    await expect(page.locator('html')).not.toHaveCSS('direction', direction);
  });
}
