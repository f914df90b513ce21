import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Eta } from 'eta';
import { LANGUAGES, translateText } from '../../i18n/index.js';
import { createTranslator } from './formatters.js';
import { buildJobTexts } from './jobTexts.js';
import { drawMap } from './mapDrawing.js';

const TEMPLATE_DIRECTORY = path.join(import.meta.dirname, 'templates');
const STYLESHEET = readFileSync(path.join(TEMPLATE_DIRECTORY, 'page.css'), 'utf8');
const LOGO_URL = `data:image/svg+xml;base64,${readFileSync(path.join(TEMPLATE_DIRECTORY, 'logo.svg'), 'base64')}`;
const REFRESH_INTERVAL_SECONDS = 60;
const ERROR_NAME_BY_STATUS = { 404: 'ended', 429: 'rateLimited' };

/** The source expression with which a Content-Security-Policy allows the inline stylesheet. */
export const STYLESHEET_HASH = `sha256-${createHash('sha256').update(STYLESHEET).digest('base64')}`;

// Eta escapes the value of each `<%= %>`.
const eta = new Eta({ views: TEMPLATE_DIRECTORY, cache: true });

function buildPageUrl({ language, isPaused }) {
  return `?${new URLSearchParams({ lang: language, ...(isPaused && { refresh: 'off' }) })}`;
}

function listLanguageLinks(options) {
  return LANGUAGES.filter((language) => language !== options.language).map((language) => ({
    language,
    name: translateText(language, 'trackingPage.languageName'),
    url: buildPageUrl({ ...options, language }),
  }));
}

function renderPage(templateName, content, options) {
  return eta.render(templateName, {
    ...content,
    ...options,
    t: createTranslator(options.language),
    languageLinks: listLanguageLinks(options),
    refreshToggleUrl: buildPageUrl({ ...options, isPaused: !options.isPaused }),
    refreshIntervalSeconds: REFRESH_INTERVAL_SECONDS,
    stylesheet: STYLESHEET,
    logoUrl: LOGO_URL,
  });
}

/**
 * @param {object} page From `getTrackingPage`, plus `receiptPath`.
 * @param {{ language: string, isPaused: boolean }} options
 */
export function renderTrackingPage(page, options) {
  const { job, map, receipt, receiptPath } = page;
  const content = { job, receipt, receiptPath, map: drawMap(map, job), canChange: !receipt };
  return renderPage('job', { ...content, ...buildJobTexts(page, options.language) }, options);
}

export function renderErrorPage(status, options) {
  const errorName = ERROR_NAME_BY_STATUS[status] ?? 'unavailable';
  return renderPage('error', { errorName, canChange: errorName !== 'ended' }, options);
}
