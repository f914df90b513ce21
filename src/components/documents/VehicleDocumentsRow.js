import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile, ItemRow, RowGroup } from '../ui';

/** Opens the documents of a job's vehicle. For staff. */
export default function VehicleDocumentsRow({ job: { vehicleReg, transporterId, transporterName } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const owner = { id: transporterId, name: transporterName };

  return (
    <RowGroup>
      <ItemRow
        leading={<IconTile icon="documents-outline" />}
        title={t('documents.vehicle.title', { vehicleReg })}
        onPress={() => navigation.navigate('VehicleDocuments', { vehicleReg, owner })}
      />
    </RowGroup>
  );
}
