import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import FileSourceButtons from '../../../components/media/FileSourceButtons';
import { Button, ErrorNotice, Sheet } from '../../../components/ui';
import { toDraftJob } from '../../../domain/jobs';
import { PROOF_ICONS } from '../../../domain/proofs';
import { useFilePicker } from '../../../hooks/useFilePicker';
import { getDraftForType } from '../../proofs/capture/proofValues';

export default function ProofGateSheet({ job, step, onCapture, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const type = step.requiredProofType;
  const params = { jobId: job.id, draftJob: toDraftJob(job), draft: getDraftForType(job, type) };

  const picker = useFilePicker({
    getResumeRoute: () => ({ name: 'AddProof', params }),
    onPicked(capturedFile) {
      onCapture();
      navigation.navigate('AddProof', { ...params, capturedFile });
    },
  });

  return (
    <Sheet
      icon={PROOF_ICONS[type]}
      tone="warning"
      title={t(`proofs.gate.title.${type}`)}
      message={t('proofs.gate.message', { status: t(`jobs.status.${step.status}`) })}
      onClose={onClose}
    >
      <ErrorNotice error={picker.error} />
      <FileSourceButtons picker={picker} />
      <Button variant="quiet" size="medium" label={t('common.notNow')} onPress={onClose} />
    </Sheet>
  );
}
