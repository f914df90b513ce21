import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import JobLoader from '../../../components/jobs/JobLoader';
import { formatJobSubtitle } from '../../../domain/jobText';
import { useFeedback } from '../../../hooks/useFeedback';
import { joinDetails } from '../../../utils/text';
import { getOrderLoadValues } from '../../orders/jobs/orderLoads';
import OrderLoader from '../../orders/OrderLoader';
import { useCreateJobs, useEditJob } from '../useDispatch';
import { adoptFields, buildJobChanges, describeConflict } from './jobChanges';
import JobFormStack from './JobFormStack';
import {
  buildJobBatch,
  buildJobInput,
  EMPTY_JOB_VALUES,
  getJobValues,
  getRepeatedLoadValues,
} from './jobValues';

function getNewJobValues({ repeatedJob, order }) {
  if (order) return { ...EMPTY_JOB_VALUES, ...getOrderLoadValues(order, new Date()) };
  if (!repeatedJob) return EMPTY_JOB_VALUES;
  return { ...getJobValues(repeatedJob), ...getRepeatedLoadValues(repeatedJob, new Date()) };
}

function NewJobForm({ mode, repeatedJob, order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const mutation = useCreateJobs();
  const [initialValues] = useState(() => getNewJobValues({ repeatedJob, order }));

  function describeJobs(textKey, jobs) {
    return jobs.length > 0 && t(textKey, { count: jobs.length, ref: jobs[0].ref });
  }

  function showAssignedJobs({ assignedJobs, cancelledJobs }) {
    showSuccess(
      joinDetails(
        describeJobs('dispatch.form.assigned', assignedJobs),
        describeJobs('dispatch.form.cancelled', cancelledJobs),
      ),
    );
    if (order) navigation.pop();
    else navigation.popTo('Tabs', { screen: 'Jobs', params: { segment: 'assigned' } });
  }

  return (
    <JobFormStack
      mode={mode}
      subtitle={repeatedJob && formatJobSubtitle(repeatedJob)}
      initialValues={initialValues}
      mutation={mutation}
      buildRequest={buildJobBatch}
      onSaved={showAssignedJobs}
    />
  );
}

function EditJobForm({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const mutation = useEditJob(job.id);
  const [initialValues] = useState(() => getJobValues(job));
  const [originalInput, setOriginalInput] = useState(() => buildJobInput(initialValues));
  const conflictingFields =
    mutation.error?.code === 'edit_conflict' ? mutation.error.fieldErrors.map(({ path }) => path) : [];

  // Saving again after a conflict replaces the values that the notice has shown.
  function buildRequest(values) {
    const knownInput = adoptFields(originalInput, buildJobInput(getJobValues(job)), conflictingFields);
    setOriginalInput(knownInput);
    return buildJobChanges(knownInput, buildJobInput(values));
  }

  function showEditedJob() {
    showSuccess(t('dispatch.form.edited', { ref: job.ref }));
    navigation.pop();
  }

  return (
    <JobFormStack
      mode="editJob"
      jobId={job.id}
      subtitle={formatJobSubtitle(job)}
      initialValues={initialValues}
      mutation={mutation}
      buildRequest={buildRequest}
      conflictText={describeConflict(job, conflictingFields)}
      onSaved={showEditedJob}
    />
  );
}

/** With the param `jobId` it edits that job; with `repeatJobId` or `orderId` it starts a new job from that record. */
export default function JobFormScreen({ route }) {
  const { t } = useTranslation();
  const { jobId, repeatJobId, orderId } = route.params ?? {};
  if (orderId) {
    return (
      <OrderLoader orderId={orderId} title={t('dispatch.orderJob')}>
        {(order) => <NewJobForm mode="orderJob" order={order} />}
      </OrderLoader>
    );
  }
  if (!jobId && !repeatJobId) return <NewJobForm mode="newJob" />;

  return (
    <JobLoader jobId={jobId ?? repeatJobId} title={t(jobId ? 'dispatch.editJob' : 'dispatch.repeatJob')}>
      {(job) => (jobId ? <EditJobForm job={job} /> : <NewJobForm mode="repeatJob" repeatedJob={job} />)}
    </JobLoader>
  );
}
