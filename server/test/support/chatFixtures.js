import { expect } from 'vitest';
import { connectSocket } from './sockets.js';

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
