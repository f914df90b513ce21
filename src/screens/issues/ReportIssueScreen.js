import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native';
import DiscardSheet from '../../components/forms/DiscardSheet';
import FormTextField from '../../components/forms/FormTextField';
import UnsentIssueAlert from '../../components/issues/UnsentIssueAlert';
import DraftJobLoader from '../../components/jobs/DraftJobLoader';
import NavigationBar from '../../components/NavigationBar';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { Button, ErrorNotice, Notice } from '../../components/ui';
import { formatJobSubtitle } from '../../domain/jobText';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFeedback } from '../../hooks/useFeedback';
import { useJobFormDraft } from '../../hooks/useJobFormDraft';
import { spacing } from '../../theme/tokens';
import IssuePhotosInput from './IssuePhotosInput';
import IssuePickers from './IssuePickers';
import UnsavedPhotosSheet from './UnsavedPhotosSheet';
import { useReportIssue } from './useReportIssue';

// A taller error would move the submit button out of the window.
const MAX_ERROR_HEIGHT_FRACTION = 0.6;
const EMPTY_DRAFT = { category: 'breakdown', severity: 'high', text: '', photos: [] };

function PositionNotice({ position }) {
  const { t } = useTranslation();
  if (position) return <Notice tone="success" icon="location" text={t('issues.form.position.found')} />;
  if (position === null) {
    return <Notice tone="warning" icon="location-outline" text={t('issues.form.position.missing')} />;
  }
  return <Notice tone="info" icon="location-outline" text={t('issues.form.position.pending')} />;
}

function IssueForm({ job, isJobLost, defaultValues }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showSuccess } = useFeedback();
  const { control, getValues, setValue, handleSubmit } = useForm({ defaultValues });
  const values = useWatch({ control });
  const maxErrorHeight = useWindowDimensions().height * MAX_ERROR_HEIGHT_FRACTION;
  const isCritical = values.severity === 'critical';
  const hasInput = Boolean(values.text) || values.photos.length > 0;
  const { picker, closeDraft } = useJobFormDraft({
    routeName: 'ReportIssue',
    job,
    values,
    hasInput,
    onPicked: (file) => setValue('photos', [...getValues('photos'), file]),
  });

  const report = useReportIssue(job, showSavedIssue);
  const discardGuard = useDiscardGuard(hasInput, {
    isSaving: hasInput && report.isSaving,
    onExit: closeDraft,
  });

  function showSavedIssue(issueId) {
    discardGuard.allowExit();
    // The driver may have closed the form while the report waited for the GPS fix.
    if (navigation.isFocused()) navigation.goBack();
    // "Saved" could be read as sent. The Issue screen shows whether the report has reached the server.
    if (isCritical && isJobLost) navigation.navigate('UnsentItems');
    else if (isCritical) navigation.navigate('Issue', { jobId: job.id, issueId });
    else showSuccess(t('issues.form.saved'));
  }

  const submitForm = handleSubmit((validValues) => {
    Keyboard.dismiss();
    report.reportIssue(validValues);
  });

  const footer = (
    <>
      {report.error && (
        <ScrollView style={{ maxHeight: maxErrorHeight }} contentContainerStyle={{ gap: spacing.sm }}>
          {isCritical && <UnsentIssueAlert job={job} issue={{ ...values, ...report.position }} />}
          <ErrorNotice error={report.error} />
        </ScrollView>
      )}
      <Button
        variant="danger"
        icon="send"
        label={t('issues.form.submit')}
        isLoading={report.isSaving}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen
      header={<NavigationBar isForm title={t('issues.form.title')} subtitle={formatJobSubtitle(job)} />}
      banners={null}
      footer={footer}
    >
      <ScrollBody>
        {isJobLost && <Notice tone="info" text={t('jobs.unavailable.handIn')} />}
        <IssuePickers control={control} />
        <FormTextField
          control={control}
          name="text"
          label={t('issues.form.text')}
          maxLength={MAX_NOTE_LENGTH}
          multiline
        />
        <IssuePhotosInput
          files={values.photos}
          picker={picker}
          onChange={(files) => setValue('photos', files)}
        />
        <PositionNotice position={report.position} />
      </ScrollBody>
      <DiscardSheet guard={discardGuard} />
      <UnsavedPhotosSheet report={report} />
    </Screen>
  );
}

/** Params: `jobId`, and optionally `draft` (form values) and `capturedFile`. */
export default function ReportIssueScreen({ route }) {
  const { t } = useTranslation();
  const { jobId, draftJob, draft = EMPTY_DRAFT, capturedFile } = route.params;
  const photos = capturedFile ? [...draft.photos, capturedFile] : draft.photos;

  return (
    <DraftJobLoader jobId={jobId} draftJob={draftJob} title={t('issues.form.title')}>
      {(job, isJobLost) => <IssueForm job={job} isJobLost={isJobLost} defaultValues={{ ...draft, photos }} />}
    </DraftJobLoader>
  );
}
