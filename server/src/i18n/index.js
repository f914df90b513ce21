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
  // A nested `$t()` takes its options, the language included, from `replace`.
  return translator.t(key, { lng: language, replace: { ...parameters, lng: language } });
}
