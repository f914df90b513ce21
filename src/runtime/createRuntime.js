import { createDiagnosticLog } from '../diagnostics/diagnosticLog';
import { createServerClock } from '../offline/serverClock';
import { createQueryClient } from '../queries/queryClient';
import { createApi } from '../services/createApi';
import { createHttpClient } from '../services/httpClient';
import { createSocketClient } from '../services/socketClient';
import { createSessionController } from '../session/sessionController';
import { createSessionStorage } from '../session/sessionStorage';
import { createSessionStore } from '../session/sessionStore';
import { createTokenRevoker } from '../session/tokenRevoker';
import { createConnectionStore } from '../stores/connectionStore';
import { createSettingsStore } from '../stores/settingsStore';
import { createToastStore } from '../stores/toastStore';
import { subscribeToEvents } from './eventSubscriptions';
import { createSessionServices, START_ORDER } from './sessionServices';

function createClients({
  apiUrl,
  appStateMonitor,
  connectionStore,
  diagnosticLog,
  serverClock,
  session,
  sessionStore,
}) {
  const { recordApiResponse, recordRequestFailure } = connectionStore.getState();
  const httpClient = createHttpClient({
    apiUrl,
    getToken: session.getToken,
    onUnauthorized: session.expireToken,
    onUnreachable: recordRequestFailure,
    onApiResponse(response) {
      recordApiResponse();
      diagnosticLog.recordContact();
      serverClock.recordServerDate(response.headers, response.config.requestedAtMs);
    },
  });
  const socketClient = createSocketClient({
    apiUrl,
    appStateMonitor,
    sessionStore,
    onUnauthorized: session.expireToken,
  });
  return { httpClient, api: createApi(httpClient), socketClient, socket: socketClient.socket };
}

/** The stores and clients that the session services are built from. */
function createCore({ apiUrl, appStateMonitor, createPushGateway, deviceInfo, keyValueStore, tokenStore }) {
  const diagnosticLog = createDiagnosticLog({ keyValueStore });
  const connectionStore = createConnectionStore();
  const sessionStore = createSessionStore();
  const sessionStorage = createSessionStorage({ keyValueStore, tokenStore });
  const settingsStore = createSettingsStore({ deviceInfo, keyValueStore });
  const serverClock = createServerClock(settingsStore, () => clients.api.profile.getProfile());
  const session = createSessionController({ appStateMonitor, sessionStore, sessionStorage, settingsStore });
  const clients = createClients({
    apiUrl,
    appStateMonitor,
    connectionStore,
    diagnosticLog,
    serverClock,
    session,
    sessionStore,
  });

  return {
    ...clients,
    connectionStore,
    diagnosticLog,
    pushGateway: createPushGateway(clients.socket),
    queryClient: createQueryClient(connectionStore),
    serverClock,
    session,
    sessionStore,
    settingsStore,
    toastStore: createToastStore(),
    tokenRevoker: createTokenRevoker({ api: clients.api, tokenStore }),
  };
}

/** Composition root. It uses no React, because a background task runs with no component mounted. */
export function createRuntime(adapters) {
  const core = createCore(adapters);
  const services = createSessionServices(adapters, core);
  const runtime = { ...adapters, ...core, ...services };
  core.session.addServices(START_ORDER.map((serviceName) => runtime[serviceName]));
  subscribeToEvents(runtime);
  return runtime;
}
