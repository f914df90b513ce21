import { act, screen } from '@testing-library/react-native';
import { buildDocument } from '../../../../test/documentBuilders';
import { fillField, pressButton } from '../../../../test/renderApp';
import { renderStaffApp } from '../../../../test/renderStaffApp';

function renderDocument(document) {
  return renderStaffApp({
    jobs: [],
    route: { name: 'Document', params: { documentId: document.id } },
    responses: { [`GET /documents/${document.id}`]: document },
  });
}

test('sends only the edited field', async () => {
  const document = buildDocument();
  const { server } = await renderDocument(document);
  await pressButton('Edit');
  await fillField('Title', 'Operator card');

  await pressButton('Save changes');

  expect(server.listRequests(`PATCH /documents/${document.id}`)[0].body).toEqual({
    title: 'Operator card',
    original: { title: 'Driving permit' },
  });
});

test("a renewal sends the replaced document's details with its ID", async () => {
  const details = {
    scope: 'company',
    transporterId: 'transporter-1',
    title: 'Roadworthy',
    vehicleReg: 'KX42RT MP',
  };
  const document = buildDocument(details);
  const { server } = await renderDocument(document);
  await pressButton('Renew');
  await pressButton('Take photo');

  await pressButton('Save document');

  expect(server.listRequests('POST /documents')[0].body).toMatchObject({
    ...details,
    replacedDocumentId: document.id,
  });
});

test("closes a job's document when the user loses the job", async () => {
  const document = buildDocument({ scope: 'job', jobId: 'job-1' });
  const { server, socket } = await renderDocument(document);
  await screen.findByRole('button', { name: 'Renew' });
  server.setError(`GET /documents/${document.id}`, 404, 'not_found');

  await act(async () => socket.receiveEvent('job:updated', { jobId: 'job-1' }));

  expect(await screen.findByText('Document not found')).toBeOnTheScreen();
});
