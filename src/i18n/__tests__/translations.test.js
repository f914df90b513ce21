import { readdirSync } from 'node:fs';
import path from 'node:path';
const APP_DIRECTORY = path.join(__dirname, '..');
const SERVER_DIRECTORY = path.join(__dirname, '../../../server/src/i18n');

/** The same tree with each text replaced by its sorted placeholders. */
function extractPlaceholders(node) {
  if (typeof node === 'string') return (node.match(/{{.+?}}/g) ?? []).sort();
  return Object.fromEntries(Object.entries(node).map(([key, child]) => [key, extractPlaceholders(child)]));
}

describe.each([
  ['app', APP_DIRECTORY],
  ['server', SERVER_DIRECTORY],
])('the %s', (description, directory) => {
  const fileNames = readdirSync(path.join(directory, 'en')).filter((fileName) => fileName.endsWith('.json'));

  test.each(fileNames)('has each English key of %s, with its placeholders, in Hindi', (fileName) => {
    const [hindi, english] = ['hi', 'en'].map((language) =>
      require(path.join(directory, language, fileName)),
    );

    expect(extractPlaceholders(hindi)).toEqual(extractPlaceholders(english));
  });
});
