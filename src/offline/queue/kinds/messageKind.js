import { storeMessage } from '../../../queries/messages';
import { emitSocketEvent } from '../../../services/socketClient';
import { assertAcknowledged, uploadQueuedFile } from './transport';

async function uploadPhoto(dependencies, { id, jobId, transporterId, file }, options) {
  const { objectKey } = await uploadQueuedFile(dependencies, file, (filePart) =>
    dependencies.api.media.addJobPhoto({ id, jobId, transporterId, file: filePart }, options),
  );
  return objectKey;
}

/** Resolves with the stored message, or with undefined when the socket did not deliver it. */
async function sendOverSocket({ appStateMonitor, connectionStore, socket }, event, signal) {
  if (signal.aborted || !connectionStore.getState().isOnline) return undefined;
  // Android suspends the acknowledgement timeout in the background, where a dead socket would block the queue.
  if (!appStateMonitor.isForeground()) return undefined;

  let unsubscribe;
  const interruption = new Promise((resolve) => {
    unsubscribe = appStateMonitor.subscribe(() => resolve(null));
    signal.addEventListener('abort', () => resolve(null));
  });
  const acknowledgement = await Promise.race([emitSocketEvent(socket, 'message:send', event), interruption]);
  unsubscribe();
  return acknowledgement?.data;
}

/** Payload: `{ text }`, with or without a photo. */
export const messageKind = {
  async sendItem(dependencies, item, options) {
    const { id, jobId, transporterId, at, payload, file } = item;
    const { signal } = options;
    const photoKey = file ? await uploadPhoto(dependencies, item, options) : null;
    const messageInput = { id, transporterId, text: payload.text, photoKey, sentAt: at };

    // HTTP also follows an error acknowledgement, because its status tells the queue whether to retry.
    const socketMessage = await sendOverSocket(dependencies, { jobId, ...messageInput }, signal);
    const message =
      socketMessage ?? (await dependencies.api.messages.sendMessage(jobId, messageInput, { signal }));
    assertAcknowledged(message.id, id);
    storeMessage(dependencies.queryClient, message);
  },

  applyToJob: (job) => job,
};
