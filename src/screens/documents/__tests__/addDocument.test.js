import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildUser, PHOTO_FILE } from '../../../../test/builders';
import { fillField, pressButton, renderApp } from '../../../../test/renderApp';

const DRIVER_DRAFT = { scope: 'driver', owner: { id: 'driver-1', name: 'Sipho Mahlangu' } };

function renderForm(params) {
  return renderApp({
    user: buildUser({ role: 'transporter' }),
    jobs: [],
    route: { name: 'AddDocument', params },
  });
}

async function submitDocument() {
  await pressButton('Take photo');
  await fillField('Title', 'Driving permit');
  await pressButton('Save document');
}

function listUploads({ server }) {
  return server.listRequests('POST /documents').map((request) => request.body);
}

test.each(['Choose where this document belongs.', 'Add a photo or a PDF first.', 'Enter a title.'])(
  'shows "%s" for an empty form',
  async (errorText) => {
    await renderForm({ draft: { scope: 'driver' } });

    await pressButton('Save document');

    expect(await screen.findByText(errorText)).toBeOnTheScreen();
  },
);

test('sends the owner in the field of its scope', async () => {
  const runtime = await renderForm({ draft: DRIVER_DRAFT });

  await submitDocument();

  expect(listUploads(runtime)[0]).toMatchObject({ scope: 'driver', driverId: 'driver-1' });
});

test('clears the owner when the scope changes', async () => {
  await renderForm({ draft: DRIVER_DRAFT });

  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Job' })));

  expect(screen.getByRole('button', { name: 'Job: Choose' })).toBeOnTheScreen();
});

test('repeats the ID when an unchanged upload is retried', async () => {
  const runtime = await renderForm({ draft: DRIVER_DRAFT });
  await submitDocument();
  await screen.findByText(/Cannot reach Haulnote/);

  await pressButton('Save document');

  const [firstUpload, secondUpload] = listUploads(runtime);
  expect(secondUpload).toEqual(firstUpload);
});

test('uses a new ID when the upload changed before the retry', async () => {
  const runtime = await renderForm({ draft: DRIVER_DRAFT });
  await submitDocument();
  await screen.findByText(/Cannot reach Haulnote/);

  await fillField('Title', 'Driving licence');
  await pressButton('Save document');

  const [firstUpload, secondUpload] = listUploads(runtime);
  expect(secondUpload.id).not.toBe(firstUpload.id);
});

test('attaches a photo that was recovered after a restart', async () => {
  await renderForm({ draft: { ...DRIVER_DRAFT, file: null }, capturedFile: PHOTO_FILE });

  expect(await screen.findByRole('button', { name: 'Retake' })).toBeOnTheScreen();
});
