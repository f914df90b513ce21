import { createJobFixture, postProof } from '../server/test/support/jobFixtures.js';
import { fetchProof, postReview } from '../server/test/support/reviewFixtures.js';
import { fillField, getButton, getVisibleText, openTab, pressButton } from './support/actions.js';
import { expect, test } from './support/test.js';

/** Opens Review with two pending bills. The first, of 34.1 t, is on screen. */
async function openReviewQueue({ server, openApp }, contextOptions) {
  const { admin, driver, job } = await createJobFixture(server, { status: 'at_loading' });
  const { body: proof } = await postProof(driver, job, { weightT: 34.1 }).expect(201);
  await postProof(driver, job, { weightT: 34.2 }).expect(201);
  const page = await openApp(admin, contextOptions);
  await openTab(page, 'Review');
  await expect(getVisibleText(page, '34.1 t')).toBeVisible();
  return { page, admin, proof };
}

test('Accept shows the next proof', async ({ server, openApp }) => {
  const { page } = await openReviewQueue({ server, openApp });

  await pressButton(page, 'Accept');

  await expect(getVisibleText(page, '34.2 t')).toBeVisible();
});

test('Accept stores the decision', async ({ server, openApp }) => {
  const { page, admin, proof } = await openReviewQueue({ server, openApp });

  await pressButton(page, 'Accept');

  await expect.poll(() => fetchProof(admin, proof)).toMatchObject({ review: 'accepted' });
});

test('a preset reason rejects the proof without a confirmation', async ({ server, openApp }) => {
  const { page, admin, proof } = await openReviewQueue({ server, openApp });

  await pressButton(page, 'Reject');
  await pressButton(page, 'Part of it is cut off.');

  await expect
    .poll(() => fetchProof(admin, proof))
    .toMatchObject({ review: 'rejected', rejectReason: 'Part of it is cut off.' });
});

test('Undo makes an accepted proof pending again', async ({ server, openApp }) => {
  const { page, admin, proof } = await openReviewQueue({ server, openApp });
  await pressButton(page, 'Accept');

  await pressButton(page, 'Undo');

  await expect(getVisibleText(page, '34.1 t')).toBeVisible();
  expect(await fetchProof(admin, proof)).toMatchObject({ review: 'pending' });
});

test('the Undo toast stays above the buttons on a small phone', async ({ server, openApp }) => {
  const { page } = await openReviewQueue({ server, openApp }, { viewport: { width: 320, height: 568 } });

  await pressButton(page, 'Accept');

  const undoBox = await getButton(page, 'Undo').boundingBox();
  const acceptBox = await getButton(page, 'Accept').boundingBox();
  expect(undoBox.y + undoBox.height).toBeLessThan(acceptBox.y);
});

test('a corrected weight keeps the original value', async ({ server, openApp }) => {
  const { page, admin, proof } = await openReviewQueue({ server, openApp });

  await pressButton(page, /^Correct the weight/);
  await fillField(page, 'Net weight', '34,18');
  await pressButton(page, 'Save weight');

  await expect(getVisibleText(page, `Corrected from 34.1 t by ${admin.name}`)).toBeVisible();
  expect(await fetchProof(admin, proof)).toMatchObject({ weightT: 34.18, originalWeightT: 34.1 });
});

test('a proof that is reviewed elsewhere says so while it is on screen', async ({ server, openApp }) => {
  const { page, admin, proof } = await openReviewQueue({ server, openApp });

  await postReview(admin, proof).expect(200);

  await expect(getVisibleText(page, /^Already reviewed: accepted/)).toBeVisible();
  await pressButton(page, 'Next proof');
  await expect(getVisibleText(page, '34.2 t')).toBeVisible();
});
