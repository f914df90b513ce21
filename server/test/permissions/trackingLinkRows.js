// expected: admin, transporter, driver, other driver, other transporter, other organisation, anonymous
export const TRACKING_LINK_ROWS = [
  {
    operationId: 'createTrackingLink',
    expected: [200, 200, 403, 404, 404, 404, 401],
    sendRequest: ({ client }, { job }) => client.post(`/jobs/${job.id}/tracking-link`),
  },
  {
    operationId: 'revokeTrackingLink',
    expected: [204, 204, 403, 404, 404, 404, 401],
    sendRequest: ({ client }, { job }) => client.delete(`/jobs/${job.id}/tracking-link`),
  },
];
