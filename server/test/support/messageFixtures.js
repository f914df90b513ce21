import { expect } from 'vitest';
import { addJob } from './jobFixtures.js';
import { connectSocket, waitForEvent } from './sockets.js';

export function postMessage(user, job, fields) {
  return user.client.post(`/jobs/${job.id}/messages`).send({ text: 'In the queue', ...fields });
}

export async function addMessage(user, job, fields) {
  const { body } = await postMessage(user, job, fields).expect(201);
  return body;
}

export async function fetchMessages(user, job) {
  const { body } = await user.client.get(`/jobs/${job.id}/messages`).expect(200);
  return body.items;
}

/** Resolves with a socket that has joined the job's room. */
export async function connectToThread(server, user, job) {
  const socket = await connectSocket(server, user);
  expect(await socket.emitWithAck('job:join', { jobId: job.id })).toHaveProperty('data');
  return socket;
}

export async function readMessage(server, user, message) {
  const socket = await connectSocket(server, user);
  return socket.emitWithAck('message:read', { jobId: message.jobId, messageId: message.id });
}

/** Events arrive in order, so a later message in another job shows that none is still on its way. */
export async function isReceivingMessages(driverSocket, fixture) {
  const otherJob = await addJob(fixture);
  await driverSocket.emitWithAck('job:join', { jobId: otherJob.id });
  const firstDelivery = waitForEvent(driverSocket, 'message:new');
  await addMessage(fixture.transporter, fixture.job);
  await addMessage(fixture.transporter, otherJob);
  return (await firstDelivery).jobId === fixture.job.id;
}
