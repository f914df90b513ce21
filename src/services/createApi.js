import { createAuthApi } from './authApi';
import { createJobsApi } from './jobsApi';
import { createMapApi } from './mapApi';
import { createPeopleApi } from './peopleApi';
import { createPositionsApi } from './positionsApi';
import { createProfileApi } from './profileApi';
import { createProofsApi } from './proofsApi';

export function createApi(httpClient) {
  return {
    auth: createAuthApi(httpClient),
    jobs: createJobsApi(httpClient),
    map: createMapApi(httpClient),
    people: createPeopleApi(httpClient),
    positions: createPositionsApi(httpClient),
    profile: createProfileApi(httpClient),
    proofs: createProofsApi(httpClient),
  };
}
