import {button, expect, press, signIn, testEveryLook} from './support/index.js';

testEveryLook(
  'the reading screens are whole and accessible',
  async ({page, learner, t, look}) => {
    const tap = word =>
      page
        .getByTestId('paragraph')
        .getByText(word, {exact: true})
        .first()
        .click();

    await signIn(page, learner, 'read');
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
    await expect(page.getByTestId('entry')).toBeInViewport();
    await expect(button(page, t('lookup.save'))).toBeInViewport({ratio: 1});
    const leftOf = async name =>
      (await page.getByRole('radio', {name, exact: true}).boundingBox()).x;
    expect(await leftOf("m'")).toBeLessThan(await leftOf('aiment'));
    await look('verb');
    await page.getByTestId('tapped-form').scrollIntoViewIfNeeded();
    await look('conjugation');
    await press(page, t('common.close'));
    await tap('ventre');
    await press(page, t('lookup.save'));
    await expect(page.getByRole('dialog').getByRole('status')).toBeInViewport({
      ratio: 1,
    });
    await look('noun-saved');
  },
);
