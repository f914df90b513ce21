import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DocumentsCard from '../../components/documents/DocumentsCard';
import NavigationBar from '../../components/NavigationBar';
import PersonDetails from '../../components/people/PersonDetails';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { Button, Notice } from '../../components/ui';
import { useDocumentList } from '../../hooks/useDocuments';
import { useCurrentUser } from '../../hooks/useSession';
import { formatDate } from '../../utils/dates';
import { canManagePerson } from '../../utils/people';
import DeactivateSheet from './DeactivateSheet';
import DriverJobsCard from './DriverJobsCard';
import PersonLoader from './PersonLoader';
import PersonSummary from './PersonSummary';
import ReactivateButton from './ReactivateButton';

function DriverDocumentsCard({ driver: { id, name } }) {
  const { t } = useTranslation();
  const list = useDocumentList({ scope: 'driver', driverId: id });
  return (
    <DocumentsCard list={list} scope="driver" owner={{ id, name }} emptyText={t('documents.noneForDriver')} />
  );
}

function PersonOverview({ person, refetch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const [isDeactivating, setIsDeactivating] = useState(false);
  const canManage = canManagePerson(user, person);
  const isCurrentUser = person.id === user.id;

  const editButton = canManage && (
    <Button
      variant="secondary"
      size="pill"
      icon="create-outline"
      label={t('people.edit.action')}
      onPress={() => navigation.navigate('EditPerson', { userId: person.id })}
    />
  );

  return (
    <Screen
      header={<NavigationBar title={t(`roles.${person.role}`)} actions={editButton} />}
      footer={canManage && !person.active && <ReactivateButton person={person} />}
    >
      <ScrollBody onRefresh={refetch}>
        <PersonSummary person={person} canContact={!isCurrentUser} />
        {person.deletionScheduledAt && (
          <Notice
            tone="error"
            icon="trash-outline"
            text={t('people.person.deletionNotice', { date: formatDate(person.deletionScheduledAt) })}
          />
        )}
        <PersonDetails person={person} />
        {person.role === 'driver' && (
          <>
            <DriverJobsCard driver={person} />
            <DriverDocumentsCard driver={person} />
          </>
        )}
        {canManage && person.active && !isCurrentUser && (
          <Button
            variant="dangerSecondary"
            size="medium"
            icon="person-remove-outline"
            label={t('people.deactivate.action')}
            onPress={() => setIsDeactivating(true)}
          />
        )}
      </ScrollBody>
      {isDeactivating && <DeactivateSheet person={person} onClose={() => setIsDeactivating(false)} />}
    </Screen>
  );
}

/** Params: `userId`. */
export default function PersonScreen({ route }) {
  return (
    <PersonLoader userId={route.params.userId}>
      {(person, refetch) => <PersonOverview person={person} refetch={refetch} />}
    </PersonLoader>
  );
}
