import {
  THREE_WORDS,
  button,
  dueCount,
  expect,
  newLearner,
  press,
  rate,
  readyForOffline,
  signIn,
  test,
  text,
} from './support/index.js';

const reviewCount = learner =>
  expect.poll(async () => (await learner.pull()).reviews.length, {
    timeout: 40_000,
  });

const startOffline = async (page, learner) => {
  await learner.addDeck(THREE_WORDS);
  await signIn(page, learner);
  await readyForOffline(page);
  await page.context().setOffline(true);
};

const rateFromHome = async (page, count) => {
  await press(page, 'Review');
  for (let rated = 0; rated < count; rated += 1) {
    await rate(page, 'Good');
  }
  await button(page, 'Show answer').waitFor();
  await press(page, 'Back');
};

const submitSignIn = async (page, {email, password}) => {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await press(page, 'Sign in');
};

test('check 11: two reviews made offline reach the server on reconnecting', async ({
  page,
  context,
  learner,
}) => {
  await startOffline(page, learner);
  await page.goto(learner.url);
  await rateFromHome(page, 2);
  await page.reload();
  await expect(dueCount(page)).toHaveText('1');
  await expect(
    text(page, /You're offline.*2 changes are not sent yet/),
  ).toBeVisible();
  expect((await learner.pull()).reviews).toEqual([]);

  await context.setOffline(false);
  await reviewCount(learner).toBe(2);
  expect(
    (await learner.pull()).cards
      .map(({front, reps}) => `${front} ${reps}`)
      .sort(),
  ).toEqual(['eau 1', 'lait 0', 'pain 1']);
  await expect(text(page, /not sent yet/)).toBeHidden();
});

test('a captive portal counts as offline, and loses nothing', async ({
  page,
  context,
  learner,
}) => {
  await learner.addDeck(THREE_WORDS);
  await signIn(page, learner);
  await context.route(/\/(reviews|changes|me)\b/, route =>
    route.fulfill({contentType: 'text/html', body: '<h1>Free Wi-Fi</h1>'}),
  );
  await rateFromHome(page, 1);
  await expect(
    text(page, /You're offline.*1 change is not sent yet/),
  ).toBeVisible();
  await context.unrouteAll();
  await reviewCount(learner).toBe(1);
});

test('two tabs rate offline, and neither overwrites the other', async ({
  page,
  context,
  learner,
}) => {
  await startOffline(page, learner);
  const second = await context.newPage();
  await second.goto(learner.url);
  await expect(dueCount(second)).toHaveText('3');
  await rateFromHome(page, 1);
  await expect(dueCount(second)).toHaveText('2');
  await rateFromHome(second, 1);
  await second.close();

  await context.setOffline(false);
  await reviewCount(learner).toBe(2);
  await expect(dueCount(page)).toHaveText('1');
});

test('a revoked token leads to Sign-in, and the queue is sent afterwards', async ({
  page,
  context,
  learner,
}) => {
  await startOffline(page, learner);
  await rateFromHome(page, 1);
  await learner.post('/auth/credentials', {
    currentPassword: learner.password,
    password: 'battery staple',
  });
  await context.setOffline(false);
  await expect(text(page, /Please sign in again/)).toBeVisible();

  await submitSignIn(page, learner);
  await expect(text(page, 'The email or password is wrong.')).toBeVisible();
  await submitSignIn(page, {...learner, password: 'battery staple'});
  await reviewCount(learner).toBe(1);
});

test('signing out offline keeps the queue for that account, and the next sees none of it', async ({
  page,
  context,
  server,
  learner,
}) => {
  const signOut = async () => {
    await press(page, 'Settings');
    await press(page, 'Sign out');
  };
  await startOffline(page, learner);
  await rateFromHome(page, 2);
  await signOut();
  await expect(page.getByRole('dialog')).toContainText(
    '2 changes are not sent yet.',
  );
  await press(page, 'Sign out anyway');
  await button(page, 'Sign in').waitFor();
  await context.setOffline(false);

  const other = await newLearner(server.url);
  await submitSignIn(page, other);
  await expect(dueCount(page)).toHaveText('0');
  await expect(button(page, /^Continue/)).toBeHidden();
  await signOut();
  await submitSignIn(page, learner);
  await expect(dueCount(page)).toHaveText('1');
  await reviewCount(learner).toBe(2);
  expect((await other.pull()).reviews).toEqual([]);
});

test('a device account adds an email, and deleting it leaves nothing behind', async ({
  page,
  context,
  server,
}) => {
  await page.goto(server.url);
  await press(page, 'Continue');
  await press(page, 'Continue with this device');
  await press(page, 'Settings');
  await press(page, 'Add an email and password');
  await page.getByLabel('Email', {exact: true}).fill('device@example.com');
  await page.getByLabel('New password').fill('correct horse');
  await press(page, 'Save');
  await expect(text(page, 'device@example.com')).toBeVisible();

  // A sync is refused before the deletion's own answer arrives.
  await context.route('**/account', async route => {
    const response = await route.fetch();
    const refused = page.waitForResponse(reply => reply.status() === 401);
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
    await (await refused).finished();
    await route.fulfill({response});
  });
  await press(page, 'Delete account');
  await press(page, 'Delete everything');
  await submitSignIn(page, {
    email: 'device@example.com',
    password: 'correct horse',
  });
  await expect(text(page, 'The email or password is wrong.')).toBeVisible();
  const keys = await page.evaluate(async () => {
    const result = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await result(indexedDB.open('language-exam-prep'));
    return result(
      database.transaction('values').objectStore('values').getAllKeys(),
    );
  });
  expect(keys.filter(key => key.startsWith('account/'))).toEqual([]);
});
