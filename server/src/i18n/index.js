import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';

export const LANGUAGES = ['en', 'hi'];

const translator = i18next.createInstance();
await translator.init({
  resources: {},
  fallbackLng: 'en',
  // The output is plain text, never HTML.
  interpolation: { escapeValue: false },
});

// A language's directory has one file for each subject. Their trees are merged.
for (const language of LANGUAGES) {
  const directory = path.join(import.meta.dirname, language);
  for (const fileName of readdirSync(directory)) {
    const texts = JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
    translator.addResourceBundle(language, 'translation', texts, true);
  }
}

export function translateText(language, key, parameters) {
  // Under `replace`, no parameter is read as an i18next option.
  return translator.t(key, { lng: language, replace: parameters });
}

/** A reason is stored as its author's text. One of the app's presets is translated, and any other text is kept. */
function translateReason(language, reason) {
  const presets = LANGUAGES.flatMap((source) =>
    Object.entries(translator.getResource(source, 'translation', 'presetReasons')),
  );
  const [name] = presets.find(([, text]) => text === reason) ?? [];
  return name ? translateText(language, `presetReasons.${name}`) : reason;
}

/** @param {'title' | 'body' | 'sms'} field */
export function translateNotification(language, { template, parameters }, field) {
  // A nested `$t()` in the template would stay untranslated when a user's text contains one too.
  const categoryName =
    parameters.category && translateText(language, `issueCategories.${parameters.category}`);
  return translateText(language, `notifications.${template}.${field}`, {
    ...parameters,
    reason: parameters.reason && translateReason(language, parameters.reason),
    categoryName,
  });
}
