import { getNotificationRoute } from '../notifications';

test.each([
  { type: 'job', role: 'driver', name: 'JobDetail', params: { jobId: 'job-1' } },
  { type: 'chat', role: 'driver', name: 'Chat', params: { jobId: 'job-1' } },
  { type: 'issue', role: 'admin', name: 'Issue', params: { jobId: 'job-1', issueId: 'target-1' } },
  { type: 'document', role: 'driver', name: 'Document', params: { documentId: 'target-1' } },
  { type: 'licence', role: 'driver', name: 'Tabs', params: { screen: 'Profile' } },
  { type: 'licence', role: 'transporter', name: 'Person', params: { userId: 'target-1' } },
])('routes target $type to $name for role $role', ({ type, role, name, params }) => {
  const notification = { jobId: 'job-1', target: { type, id: 'target-1' } };

  expect(getNotificationRoute(notification, { role })).toEqual({ name, params });
});
