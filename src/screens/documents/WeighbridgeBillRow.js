import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile, ItemRow } from '../../components/ui';
import { PROOF_ICONS } from '../../domain/proofs';
import { formatWeight } from '../../domain/weights';
import { formatDayAndTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

export default function WeighbridgeBillRow({ bill }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ItemRow
      leading={<IconTile icon={PROOF_ICONS.weighbridge_bill} />}
      title={t('proofs.type.weighbridge_bill')}
      subtitle={joinDetails(formatWeight(bill.weightT), formatDayAndTime(bill.createdAt, { isInline: true }))}
      onPress={() => navigation.navigate('Proof', { jobId: bill.jobId, proofId: bill.id })}
    />
  );
}
