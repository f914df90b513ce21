import { i18n, LANGUAGE_NAMES } from '../i18n';

const PRESET_GROUP_KEYS = ['review.reject.preset', 'jobs.response.declined.preset'];

function listPresetEntries(language, groupKey) {
  const presets = i18n.getResource(language, 'translation', groupKey);
  return Object.entries(presets).map(([name, text]) => [text, `${groupKey}.${name}`]);
}

const PRESET_KEY_BY_TEXT = new Map(
  Object.keys(LANGUAGE_NAMES).flatMap((language) =>
    PRESET_GROUP_KEYS.flatMap((groupKey) => listPresetEntries(language, groupKey)),
  ),
);

/** A reason is stored as its author's text. A preset is shown in the reader's language, and any other text as it is. */
export function translateReason(reason) {
  return PRESET_KEY_BY_TEXT.has(reason) ? i18n.t(PRESET_KEY_BY_TEXT.get(reason)) : reason;
}
