import {formatDate, formatInterval} from './format';
import i18n from './i18n';

afterEach(() => i18n.changeLanguage('en'));

test('intervals are rounded only for display', () => {
  expect(
    [10 / 1440, 0.25, 1, 3.25, 32.5, 90, 36_500].map(formatInterval),
  ).toEqual([
    '10 min',
    '6 h',
    '1 day',
    '3.3 days',
    '33 days',
    '3 mo',
    '100 years',
  ]);
});

test('Arabic has its six plurals', async () => {
  await i18n.changeLanguage('ar');
  const words = [0, 1, 2, 3, 11, 100].map(count =>
    i18n.t('common.cards', {count}).replace(/[\d٠-٩]+ /, ''),
  );
  expect(words).toEqual([
    'لا بطاقات',
    'بطاقة واحدة',
    'بطاقتان',
    'بطاقات',
    'بطاقة',
    'بطاقة',
  ]);
});

test('new numbers in a sentence make no new formats', () => {
  const progress = n => i18n.t('review.progress', {n, total: 2000});
  progress(1);
  const made = jest.spyOn(Intl, 'NumberFormat');
  expect([2, 1500].map(progress)).toEqual(['2 of 2,000', '1,500 of 2,000']);
  expect(made).not.toHaveBeenCalled();
  made.mockRestore();
});

test('a Persian date is Gregorian', async () => {
  await i18n.changeLanguage('fa');
  expect(formatDate(new Date(2027, 0, 10))).toBe('۱۰ ژانویه ۲۰۲۷');
});
