import serverEnglish from '../../../server/src/i18n/en/presetReasons.json';
import serverHindi from '../../../server/src/i18n/hi/presetReasons.json';
import en from '../../i18n/en';
import hi from '../../i18n/hi';
import { translateReason } from '../reasons';

test("shows another language's preset in the reader's language", () => {
  expect(translateReason(hi.review.reject.preset.unreadable)).toBe('It is not readable.');
});

test('keeps a typed reason', () => {
  expect(translateReason('The stamp is missing.')).toBe('The stamp is missing.');
});

test.each([
  ['English', en, serverEnglish],
  ['Hindi', hi, serverHindi],
])("the server has the app's %s presets", (language, { jobs, review }, { presetReasons }) => {
  expect(presetReasons).toEqual({ ...review.reject.preset, ...jobs.response.declined.preset });
});
