import {
  LOOKS,
  button,
  checkLook,
  newLearner,
  press,
  signIn,
  stringsFor,
  test,
} from './support/index.js';

for (const {name, settings, viewport} of LOOKS) {
  test(`the reading screens are whole and accessible: ${name}`, async ({
    page,
    server,
  }) => {
    const t = stringsFor(settings.uiLang);
    await page.setViewportSize(viewport);
    const look = screen => checkLook(page, `${screen}-${name}`);
    const tap = word =>
      page
        .getByTestId('paragraph')
        .getByText(word, {exact: true})
        .first()
        .click();

    await signIn(page, await newLearner(server.url, settings), 'read');
    await button(page, /^Le chat/).waitFor();
    await look('read');
    await page.getByRole('radio', {name: 'A2'}).click();
    await button(page, /^L'enveloppe/).scrollIntoViewIfNeeded();
    await look('series');
    await page.getByRole('radio', {name: 'A1'}).click();
    await press(page, /^Le chat/);
    await page.getByTestId('paragraph').first().waitFor();
    await look('story');

    await tap('aiment');
    await look('verb');
    await page.getByTestId('tapped-form').scrollIntoViewIfNeeded();
    await look('conjugation');
    await press(page, t('common.close'));
    await tap('ventre');
    await page.getByTestId('entry').waitFor();
    await look('noun');
  });
}
