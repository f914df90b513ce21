import { expect, test } from 'vitest';
import { translateText } from '../../src/i18n/index.js';

test('translates a nested key into the same language', () => {
  const parameters = { ref: 'J-000001', category: 'road_closure' };

  const text = translateText('hi', 'notifications.issueUpdated.resolved.body', parameters);

  expect(text).toBe('J-000001 · रास्ता बंद');
});

test.each(['$t(sms.signInCode)', '{{ref}}', '$& <b>'])('keeps the typed text "%s" as it is', (preview) => {
  const text = translateText('en', 'notifications.textMessage.body', { ref: 'J-000001', preview });

  expect(text).toBe(`J-000001 · ${preview}`);
});
