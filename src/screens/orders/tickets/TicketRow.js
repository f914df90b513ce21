import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Thumbnail from '../../../components/media/Thumbnail';
import { IconTile, ItemRow } from '../../../components/ui';
import { formatWeight } from '../../../domain/weights';
import { joinDetails } from '../../../utils/text';

/** A TicketRow of the API. One that has a proof opens it, after calling `onOpen(row)`. */
export default function TicketRow({ row, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, rowNumber, ticketNo, weightT, vehicleReg, proofId, proof, error } = row;
  const title = ticketNo ? t('proofs.ticket', { ticketNo }) : t('tickets.noNumber');
  const weightText = weightT && formatWeight(weightT);

  function openProof() {
    onOpen(row);
    navigation.navigate('Proof', { jobId: proof.jobId, proofId });
  }

  if (proof) {
    const stateText = status !== 'different' && joinDetails(weightText, t(`tickets.review.${proof.review}`));
    return (
      <ItemRow
        leading={<Thumbnail file={proof} />}
        title={title}
        subtitle={[joinDetails(proof.jobRef, proof.driverName), stateText].filter(Boolean).join('\n')}
        onPress={openProof}
      />
    );
  }

  const details = error
    ? [
        t(`spreadsheets.cellErrors.${error.code}`, {
          field: error.field && t(`tickets.field.${error.field}`),
          text: error.text,
        }),
      ]
    : [weightText, vehicleReg];
  return (
    <ItemRow
      leading={
        error ? (
          <IconTile icon="alert-circle-outline" tone="error" />
        ) : (
          <IconTile icon="receipt-outline" tone="warning" />
        )
      }
      title={title}
      subtitle={joinDetails(t('spreadsheets.row', { rowNumber }), ...details)}
    />
  );
}
