import 'dayjs/locale/hi';
import { createInstance } from 'i18next';
import en from './en';
import hi from './hi';

/** Each language's name in that language. */
export const LANGUAGE_NAMES = { en: 'English', hi: 'हिन्दी' };
export const DEFAULT_LANGUAGE = 'en';

/** Components use `useTranslation`; formatters and background tasks call `i18n.t` directly. */
export const i18n = createInstance();

i18n.init({
  resources: { en: { translation: en }, hi: { translation: hi } },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  // React Native renders plain text, never HTML.
  interpolation: { escapeValue: false },
});
