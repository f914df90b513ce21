import { screen } from '@testing-library/react-native';
import { buildJob } from '../../../test/builders';
import { fillField, pressButton } from '../../../test/renderApp';
import { renderStaffApp } from '../../../test/renderStaffApp';

async function saveAndCloseForm(handleRequest) {
  const job = buildJob();
  const { server } = await renderStaffApp({
    jobs: [job],
    route: { name: 'JobForm', params: { jobId: job.id } },
  });
  server.setHandler(`PATCH /jobs/${job.id}`, handleRequest);
  await fillField('Cargo', 'Chrome');
  await pressButton(/^Save/);
  await pressButton('Close');
}

test('offers no Discard while the form is saving', async () => {
  await saveAndCloseForm(() => new Promise(() => {}));

  await screen.findByText('Still saving');
  expect(screen.queryByText('Discard')).toBeNull();
});

test('says that the form may have been saved after a lost response', async () => {
  await saveAndCloseForm(() => null);

  expect(await screen.findByText('This may have been saved')).toBeOnTheScreen();
});
