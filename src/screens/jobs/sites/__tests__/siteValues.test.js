import { buildSite } from '../../../../../test/builders';
import { buildSiteInput, getLocationValues, getSiteValues, mergeFoundValues } from '../siteValues';

const TOWN = { isExact: false, town: 'Richards Bay', region: 'KwaZulu-Natal', lat: -28.78, lng: 32.04 };

test.each([
  ['richa', 'Richards Bay, KwaZulu-Natal'],
  ['Gate 3, richa', 'Gate 3, Richards Bay'],
  ['4 Harbour Road Richards Bay', '4 Harbour Road Richards Bay'],
  ['', 'Richards Bay, KwaZulu-Natal'],
])('derives from query "%s" the address "%s"', (query, expectedAddress) => {
  expect(getLocationValues(TOWN, query).address).toBe(expectedAddress);
});

test('converts a site to form values and back without a change', () => {
  const site = buildSite({ contactPhone: '+27825550142' });

  expect(buildSiteInput(getSiteValues(site), 'ZA')).toEqual(site);
});

test("reads a national contact phone in the organisation's country", () => {
  const values = { ...getSiteValues(buildSite()), contactPhone: '082 555 0142' };

  expect(buildSiteInput(values, 'ZA').contactPhone).toBe('+27825550142');
});

test('keeps the window when another used site is chosen', () => {
  const values = getSiteValues(buildSite());
  const foundValues = getSiteValues(buildSite({ name: 'Quarry', windowStart: '2027-01-02T05:00:00.000Z' }));

  expect(mergeFoundValues(values, foundValues)).toMatchObject({
    name: 'Quarry',
    windowStart: values.windowStart,
  });
});
