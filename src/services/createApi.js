import { createAuthApi } from './authApi';
import { createDocumentsApi } from './documentsApi';
import { createJobsApi } from './jobsApi';
import { createMapApi } from './mapApi';
import { createMediaApi } from './mediaApi';
import { createMessagesApi } from './messagesApi';
import { createNotificationsApi } from './notificationsApi';
import { createPeopleApi } from './peopleApi';
import { createPositionsApi } from './positionsApi';
import { createProfileApi } from './profileApi';
import { createProofsApi } from './proofsApi';
import { createSitesApi } from './sitesApi';

export function createApi(httpClient) {
  return {
    auth: createAuthApi(httpClient),
    documents: createDocumentsApi(httpClient),
    jobs: createJobsApi(httpClient),
    map: createMapApi(httpClient),
    media: createMediaApi(httpClient),
    messages: createMessagesApi(httpClient),
    notifications: createNotificationsApi(httpClient),
    people: createPeopleApi(httpClient),
    positions: createPositionsApi(httpClient),
    profile: createProfileApi(httpClient),
    proofs: createProofsApi(httpClient),
    sites: createSitesApi(httpClient),
  };
}
