import { getPagedQuery, TRANSIENT_QUERY_OPTIONS } from './pagination';

export const statementKeys = {
  all: ['statements'],
  detail: (statementId) => ['statements', 'detail', statementId],
};

export function getDraftsQuery(api) {
  return getPagedQuery([...statementKeys.all, 'drafts'], () => api.statements.listDrafts());
}

/** @param {{ transporterId: string, endDate: string }} draft */
export function getDraftQuery(api, draft) {
  return {
    queryKey: [...statementKeys.all, 'draft', draft],
    queryFn: () => api.statements.getDraft(draft),
    ...TRANSIENT_QUERY_OPTIONS,
  };
}

/** @param {{ transporterId: string, endDate: string, reason: string }} criteria */
export function getExcludedJobsQuery(api, criteria) {
  return {
    ...getPagedQuery([...statementKeys.all, 'excludedJobs', criteria], (cursor) =>
      api.statements.listExcludedJobs({ ...criteria, cursor }),
    ),
    ...TRANSIENT_QUERY_OPTIONS,
  };
}

export function getStatementsQuery(api) {
  return getPagedQuery([...statementKeys.all, 'list'], (cursor) => api.statements.listStatements({ cursor }));
}

export function getStatementQuery(api, statementId) {
  return {
    queryKey: statementKeys.detail(statementId),
    queryFn: () => api.statements.getStatement(statementId),
  };
}

/** `criteria` has a `statementId`, or a draft's `transporterId` and `endDate`. */
export function getStatementLinesQuery(api, criteria) {
  const listLines = criteria.statementId ? api.statements.listStatementLines : api.statements.listDraftLines;
  return {
    ...getPagedQuery([...statementKeys.all, 'lines', criteria], (cursor) =>
      listLines({ ...criteria, cursor }),
    ),
    ...TRANSIENT_QUERY_OPTIONS,
  };
}
