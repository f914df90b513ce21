import { createAuthApi } from './authApi';
import { createJobsApi } from './jobsApi';
import { createPeopleApi } from './peopleApi';
import { createProfileApi } from './profileApi';
import { createProofsApi } from './proofsApi';

export function createApi(httpClient) {
  return {
    auth: createAuthApi(httpClient),
    jobs: createJobsApi(httpClient),
    people: createPeopleApi(httpClient),
    profile: createProfileApi(httpClient),
    proofs: createProofsApi(httpClient),
  };
}
