import { createQueryClient } from '../offline/queryClient';
import { createServerClock } from '../offline/serverClock';
import { createApi } from '../services/createApi';
import { createHttpClient } from '../services/httpClient';
import { createSocketClient } from '../services/socketClient';
import { createConnectionStore } from '../stores/connectionStore';
import { createSessionController } from '../stores/sessionController';
import { createSessionStorage } from '../stores/sessionStorage';
import { createSessionStore } from '../stores/sessionStore';
import { createSettingsStore } from '../stores/settingsStore';
import { createToastStore } from '../stores/toastStore';

/** The adapters, stores and clients that session services are built from. */
export function createCore(adapters) {
  const { apiUrl } = adapters;
  const connectionStore = createConnectionStore();
  const sessionStore = createSessionStore();
  const sessionStorage = createSessionStorage(adapters);
  const settingsStore = createSettingsStore(adapters);
  const serverClock = createServerClock(settingsStore);
  const session = createSessionController({ sessionStore, sessionStorage, settingsStore });
  const socketClient = createSocketClient({ apiUrl, sessionStore, onUnauthorized: session.expireToken });
  const httpClient = createHttpClient({
    apiUrl,
    getToken: session.getToken,
    onUnauthorized: session.expireToken,
    onUnreachable: connectionStore.getState().recordRequestFailure,
    onApiResponse(response) {
      connectionStore.getState().recordApiResponse();
      serverClock.recordServerDate(response.headers, response.config.requestedAtMs);
    },
  });

  return {
    ...adapters,
    connectionStore,
    sessionStore,
    settingsStore,
    toastStore: createToastStore(),
    serverClock,
    session,
    httpClient,
    api: createApi(httpClient),
    queryClient: createQueryClient(connectionStore),
    socketClient,
    socket: socketClient.socket,
    pushGateway: adapters.createPushGateway(socketClient.socket),
  };
}
