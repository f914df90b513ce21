import { createJobFixture, postProof } from './jobFixtures.js';

export const REJECTION = { review: 'rejected', rejectReason: 'The net weight is cut off.' };

export function postReview(user, proof, fields) {
  return user.client.post(`/proofs/${proof.id}/review`).send({ review: 'accepted', ...fields });
}

export async function fetchProof(user, proof) {
  const { body } = await user.client.get(`/proofs/${proof.id}`).expect(200);
  return body;
}

/** Returns `{ admin, transporter, driver, job, proof }`. The job was loaded with 34 t before `proof` was added. */
export async function createReviewFixture(server, proofFields) {
  const fixture = await createJobFixture(server, { status: 'loaded' });
  const { body: proof } = await postProof(fixture.driver, fixture.job, proofFields).expect(201);
  return { ...fixture, proof };
}

export async function addBill(user, job, fields) {
  const { body } = await postProof(user, job, fields).expect(201);
  return body;
}

export function addReceipt(user, job, fields) {
  return addBill(user, job, { type: 'offloading_receipt', ...fields });
}
