import { createAccountsApi } from './accountsApi';
import { createAuthApi } from './authApi';
import { createDocumentsApi } from './documentsApi';
import { createGeographyApi } from './geographyApi';
import { createIssuesApi } from './issuesApi';
import { createJobsApi } from './jobsApi';
import { createMediaApi } from './mediaApi';
import { createMessagesApi } from './messagesApi';
import { createNotificationsApi } from './notificationsApi';
import { createOrdersApi } from './ordersApi';
import { createProfileApi } from './profileApi';
import { createProofsApi } from './proofsApi';
import { createReportsApi } from './reportsApi';
import { createStatementsApi } from './statementsApi';
import { createTrackingApi } from './trackingApi';
import { createTrackingLinksApi } from './trackingLinksApi';

export function createApi(httpClient) {
  return {
    accounts: createAccountsApi(httpClient),
    auth: createAuthApi(httpClient),
    documents: createDocumentsApi(httpClient),
    geography: createGeographyApi(httpClient),
    issues: createIssuesApi(httpClient),
    jobs: createJobsApi(httpClient),
    media: createMediaApi(httpClient),
    messages: createMessagesApi(httpClient),
    notifications: createNotificationsApi(httpClient),
    orders: createOrdersApi(httpClient),
    profile: createProfileApi(httpClient),
    proofs: createProofsApi(httpClient),
    reports: createReportsApi(httpClient),
    statements: createStatementsApi(httpClient),
    tracking: createTrackingApi(httpClient),
    trackingLinks: createTrackingLinksApi(httpClient),
  };
}
