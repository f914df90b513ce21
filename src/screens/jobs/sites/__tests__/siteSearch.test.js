import { screen } from '@testing-library/react-native';
import { buildSite } from '../../../../../test/builders';
import { buildPage } from '../../../../../test/fakeServer';
import { fillField, pressButton } from '../../../../../test/renderApp';
import { renderStaffApp } from '../../../../../test/renderStaffApp';

const TOWN = {
  isExact: false,
  town: 'Ermelo',
  region: 'Mpumalanga',
  country: 'ZA',
  lat: -26.53,
  lng: 29.98,
};

async function searchLoadingSite(query, usedSites, locations, errorCode) {
  await renderStaffApp({
    route: { name: 'JobForm' },
    responses: {
      'GET /sites': buildPage(usedSites),
      'GET /geocode': buildPage(locations, { errorCode }),
    },
  });
  await pressButton(/^Loading site/);
  await fillField('Site, address or map link', query);
}

test('lists used sites ahead of towns', async () => {
  await searchLoadingSite('erm', [buildSite({ name: 'Ermelo Silos' })], [TOWN]);
  await screen.findByText('Towns');

  expect(screen.getAllByText(/^Ermelo/).map(({ props }) => props.children)).toEqual([
    'Ermelo Silos',
    'Ermelo',
  ]);
});

test('says that a shortened link cannot be read', async () => {
  await searchLoadingSite('https://maps.app.goo.gl/x1', [], [], 'unreadable_link');

  expect(await screen.findByText(/^This link cannot be read/)).toBeOnTheScreen();
});
