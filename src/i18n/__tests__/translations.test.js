import serverEnglish from '../../../server/src/i18n/en.json';
import serverHindi from '../../../server/src/i18n/hi.json';
import appEnglish from '../en.json';
import appHindi from '../hi.json';

/** The same tree with each text replaced by its sorted placeholders. */
function extractPlaceholders(node) {
  if (typeof node === 'string') return (node.match(/{{.+?}}/g) ?? []).sort();
  return Object.fromEntries(Object.entries(node).map(([key, child]) => [key, extractPlaceholders(child)]));
}

test.each([
  ['app', appHindi, appEnglish],
  ['server', serverHindi, serverEnglish],
])('the %s has each English key, with its placeholders, in Hindi', (description, hindi, english) => {
  expect(extractPlaceholders(hindi)).toEqual(extractPlaceholders(english));
});
