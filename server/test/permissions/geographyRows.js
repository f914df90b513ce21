// expected: admin, transporter, driver, other driver, other transporter, other organisation, anonymous
export const GEOGRAPHY_ROWS = [
  {
    operationId: 'getLocationDescription',
    expected: [200, 200, 200, 200, 200, 200, 401],
    sendRequest: ({ client }) => client.get('/location-description').query({ lat: -26.5, lng: 30 }),
  },
  {
    operationId: 'getSuggestedPin',
    expected: [200, 200, 403, 403, 200, 200, 401],
    sendRequest: ({ client }) => client.get('/suggested-pin').query({ name: 'Gate 3', lat: -26.5, lng: 30 }),
  },
];
