import JobContactRow from '../../../components/jobs/JobContactRow';
import { getCurrentSiteField, isJobOpen } from '../../../domain/jobs';
import DeclineButton from '../steps/DeclineButton';
import NextStepButton from '../steps/NextStepButton';
import JobDetailLayout from './JobDetailLayout';
import JobDocuments from './JobDocuments';
import JobIssues from './JobIssues';
import JobRouteCard from './JobRouteCard';
import JobSite from './JobSite';
import LoadDetails from './LoadDetails';
import ProofChecklist from './ProofChecklist';
import ReportIssueButton from './ReportIssueButton';
import StatusTimeline from './StatusTimeline';

/** The current site comes first, unless a proof must be retaken. */
export default function DriverJobDetail({ job }) {
  const currentSiteField = getCurrentSiteField(job);
  const footer = isJobOpen(job) && (
    <>
      <NextStepButton jobId={job.id} />
      <DeclineButton job={job} />
    </>
  );

  return (
    <JobDetailLayout job={job} headerAction={<ReportIssueButton job={job} />} footer={footer}>
      <JobIssues job={job} />
      {job.hasRejectedProof && <ProofChecklist job={job} />}
      <JobSite job={job} siteField={currentSiteField} isCurrent />
      <JobRouteCard job={job} />
      {!job.hasRejectedProof && <ProofChecklist job={job} />}
      <JobSite job={job} siteField={currentSiteField === 'loading' ? 'offloading' : 'loading'} />
      <JobDocuments job={job} />
      <StatusTimeline job={job} />
      <JobIssues job={job} isResolved />
      <LoadDetails job={job}>
        <JobContactRow job={job} />
      </LoadDetails>
    </JobDetailLayout>
  );
}
