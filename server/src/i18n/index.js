import i18next from 'i18next';
import en from './en.json' with { type: 'json' };
import hi from './hi.json' with { type: 'json' };

const translator = i18next.createInstance();
await translator.init({
  resources: { en: { translation: en }, hi: { translation: hi } },
  fallbackLng: 'en',
  // The output is plain text, never HTML.
  interpolation: { escapeValue: false },
});

export function translateText(language, key, parameters) {
  // Under `replace`, no parameter is read as an i18next option.
  return translator.t(key, { lng: language, replace: parameters });
}

/** @param {'title' | 'body' | 'sms'} field */
export function translateNotification(language, { template, parameters }, field) {
  // A nested `$t()` in the template would stay untranslated when a user's text contains one too.
  const categoryName =
    parameters.category && translateText(language, `issueCategories.${parameters.category}`);
  return translateText(language, `notifications.${template}.${field}`, { ...parameters, categoryName });
}
