import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton, Row } from '../../components/ui';
import { getDocumentOwnerName } from '../../domain/documents';
import { getExpiryTone } from '../../domain/expiry';
import { useDaysUntilExpiry } from '../../hooks/useDaysUntilExpiry';

/** What staff can do with an open document. */
export default function DocumentActions({ document }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, scope, title, type, expiresOn, vehicleReg } = document;
  const owner = {
    id: document.jobId ?? document.transporterId ?? document.driverId,
    name: getDocumentOwnerName(document),
  };
  const isRenewalDue = Boolean(getExpiryTone(useDaysUntilExpiry(expiresOn)));

  // The form replaces the viewer, because the document will no longer exist when it closes.
  function openRenewal() {
    const draft = {
      scope,
      owner,
      title,
      type,
      vehicleReg: vehicleReg ?? '',
      replacedDocument: { id, expiresOn },
    };
    navigation.replace('AddDocument', { draft });
  }

  return (
    <Row>
      <Button
        variant="secondary"
        size="medium"
        icon="create-outline"
        label={t('users.edit.action')}
        onPress={() => navigation.navigate('EditDocument', { documentId: id })}
        style={styles.button}
      />
      <Button
        variant={isRenewalDue ? 'primary' : 'secondary'}
        size="medium"
        icon="refresh"
        label={t('documents.renew.action')}
        onPress={openRenewal}
        style={styles.button}
      />
      {vehicleReg && (
        <IconButton
          icon="documents-outline"
          tone="info"
          label={t('documents.vehicle.title', { vehicleReg })}
          onPress={() => navigation.navigate('VehicleDocuments', { vehicleReg, owner }, { pop: true })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
