import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ItemRow, RowGroup } from '../../../components/ui';
import { isJobOpen } from '../../../utils/jobStatus';
import CancelJobSheet from './CancelJobSheet';

export default function StaffActions({ job }) {
  const { t } = useTranslation();
  const [isCancelling, setIsCancelling] = useState(false);
  if (!isJobOpen(job) && !isCancelling) return null;

  return (
    <>
      <RowGroup>
        <ItemRow
          leading={<IconTile icon="close-circle-outline" tone="error" />}
          title={t('jobs.cancel.action')}
          onPress={() => setIsCancelling(true)}
        />
      </RowGroup>
      {isCancelling && <CancelJobSheet job={job} onClose={() => setIsCancelling(false)} />}
    </>
  );
}
