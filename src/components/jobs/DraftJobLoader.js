import { useState } from 'react';
import { toDraftJob } from '../../domain/jobs';
import { useJob } from '../../hooks/useJob';
import { useIsDriver } from '../../hooks/useSession';
import JobLoader from './JobLoader';

/**
 * A JobLoader for the forms that a driver can still hand in after losing the job. It renders
 * `children(job, isJobLost)` with the last known job, which is `draftJob` when a stored draft reopens.
 */
export default function DraftJobLoader({ jobId, draftJob, title, children }) {
  const { job, error } = useJob(jobId);
  const isDriver = useIsDriver();
  const [knownJob, setKnownJob] = useState(draftJob);
  if (job && !knownJob) setKnownJob(toDraftJob(job));

  if (job || (knownJob && isDriver)) return children(job ?? knownJob, error?.code === 'not_found');
  return (
    <JobLoader jobId={jobId} title={title}>
      {() => null}
    </JobLoader>
  );
}
