import { createAuthApi } from './authApi';
import { createDocumentsApi } from './documentsApi';
import { createIssuesApi } from './issuesApi';
import { createJobsApi } from './jobsApi';
import { createMapApi } from './mapApi';
import { createMediaApi } from './mediaApi';
import { createMessagesApi } from './messagesApi';
import { createNotificationsApi } from './notificationsApi';
import { createPeopleApi } from './peopleApi';
import { createPositionsApi } from './positionsApi';
import { createProfileApi } from './profileApi';
import { createProofsApi } from './proofsApi';
import { createReportsApi } from './reportsApi';
import { createSitesApi } from './sitesApi';

export function createApi(httpClient) {
  return {
    auth: createAuthApi(httpClient),
    documents: createDocumentsApi(httpClient),
    issues: createIssuesApi(httpClient),
    jobs: createJobsApi(httpClient),
    map: createMapApi(httpClient),
    media: createMediaApi(httpClient),
    messages: createMessagesApi(httpClient),
    notifications: createNotificationsApi(httpClient),
    people: createPeopleApi(httpClient),
    positions: createPositionsApi(httpClient),
    profile: createProfileApi(httpClient),
    proofs: createProofsApi(httpClient),
    reports: createReportsApi(httpClient),
    sites: createSitesApi(httpClient),
  };
}
