import { postUsualStop } from '../support/trackingFixtures.js';
import { NONE } from './permissionTable.js';

// expected: admin, transporter, driver, other driver, other transporter, other organisation, anonymous
export const TRACKING_ROWS = [
  {
    operationId: 'recordPositions',
    expected: [403, 403, 200, 404, 404, 404, 401],
    jobStatus: 'accepted',
    sendRequest: ({ client }, { job }) =>
      client
        .post(`/jobs/${job.id}/positions`)
        .send({ positions: [{ lat: -25.9, lng: 29.2, at: new Date() }] }),
  },
  {
    operationId: 'getJobRoute',
    expected: [200, 200, 200, 404, 404, 404, 401],
    sendRequest: ({ client }, { job }) => client.get(`/jobs/${job.id}/route`),
  },
  {
    operationId: 'listActiveVehicles',
    expected: [200, 200, 403, 403, NONE, NONE, 401],
    jobStatus: 'accepted',
    sendRequest: ({ client }) => client.get('/vehicles'),
    hasAccess: ({ text }, { job }) => text.includes(job.id),
  },
  {
    operationId: 'getVehicleMap',
    expected: [200, 200, 403, 403, NONE, NONE, 401],
    jobStatus: 'accepted',
    sendRequest: ({ client }) => client.get('/vehicle-map'),
    hasAccess: ({ text }, { job }) => text.includes(job.id),
  },
  {
    operationId: 'getLaneSummary',
    expected: [200, 200, 403, 403, 200, 200, 401],
    sendRequest: ({ client }) =>
      client
        .get('/lane')
        .query({ loadingLat: -25.87, loadingLng: 29.23, offloadingLat: -28.78, offloadingLng: 32.04 }),
  },
  {
    operationId: 'createUsualStop',
    expected: [201, 403, 403, 403, 403, 201, 401],
    sendRequest: (user) => postUsualStop(user),
  },
  {
    operationId: 'listUsualStops',
    expected: [200, 200, 403, 403, 200, NONE, 401],
    async sendRequest({ client }, { admin }) {
      await postUsualStop(admin, { name: 'Piet Retief truck stop' });
      return client.get('/usual-stops');
    },
    hasAccess: ({ text }) => text.includes('Piet Retief truck stop'),
  },
  {
    operationId: 'deleteUsualStop',
    expected: [204, 403, 403, 403, 403, 404, 401],
    async sendRequest({ client }, { admin }) {
      const { body } = await postUsualStop(admin);
      return client.delete(`/usual-stops/${body.id}`);
    },
  },
  {
    operationId: 'geocodeQuery',
    expected: [200, 200, 403, 403, 200, 200, 401],
    sendRequest: ({ client }) => client.get('/geocode').query({ query: 'Secunda' }),
  },
  {
    operationId: 'getBasemap',
    expected: [200, 200, 200, 200, 200, 200, 401],
    sendRequest: ({ client }) => client.get('/basemap').query({ west: 28, south: -27, east: 30, north: -25 }),
  },
];
