import { useTranslation } from 'react-i18next';
import NavigationBar from '../../components/NavigationBar';
import Screen from '../../components/Screen';
import { Button } from '../../components/ui';
import { useDocumentList } from '../../hooks/useDocuments';
import { useIsAdmin } from '../../hooks/useSession';
import DocumentList from './DocumentList';

/** Params: `vehicleReg`, and optionally `owner`, the `{ id, name }` of the transporter that a new document is for. */
export default function VehicleDocumentsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const { vehicleReg, owner = null } = route.params;
  const list = useDocumentList({ scope: 'company', vehicleReg });
  const addDocument = () =>
    navigation.navigate('AddDocument', { draft: { scope: 'company', owner, vehicleReg } });

  const header = (
    <NavigationBar
      title={vehicleReg}
      subtitle={t('tabs.Documents')}
      actions={<Button size="pill" icon="add" label={t('common.add')} onPress={addDocument} />}
    />
  );

  return (
    <Screen header={header}>
      <DocumentList
        list={list}
        isOwnerShown={isAdmin}
        emptyMessage={t('documents.vehicle.empty')}
        onAdd={addDocument}
      />
    </Screen>
  );
}
