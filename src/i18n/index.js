import { createInstance } from 'i18next';
import en from './en.json';

/** Components use `useTranslation`; formatters and background tasks call `i18n.t` directly. */
export const i18n = createInstance();

i18n.init({
  resources: { en: { translation: en } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React Native renders plain text, never HTML.
  interpolation: { escapeValue: false },
});
