import { expect, test } from 'vitest';
import { translateNotification } from '../../src/i18n/index.js';

test('translates an issue category into the language of its template', () => {
  const parameters = { ref: 'J-000001', category: 'road_closure' };

  const text = translateNotification('hi', { template: 'issueUpdated.resolved', parameters }, 'body');

  expect(text).toBe('J-000001 · रास्ता बंद');
});

test.each(['$t(sms.signInCode)', '{{ref}}', '{{categoryName}}', '$& <b>'])(
  'keeps the typed text "%s" as it is',
  (vehicleReg) => {
    const parameters = { ref: 'J-000001', vehicleReg, category: 'breakdown' };

    const text = translateNotification('en', { template: 'issueReported.critical', parameters }, 'sms');

    expect(text).toContain(`job J-000001, truck ${vehicleReg}: Breakdown.`);
  },
);
