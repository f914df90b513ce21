import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import PersonStatusBadge from '../../components/people/PersonStatusBadge';
import { Avatar, ItemRow } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useSession';
import { getPersonStatus } from '../../utils/people';
import { formatPhone } from '../../utils/phoneNumbers';

export default function PersonRow({ person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const status = getPersonStatus(person);
  const isInOtherCompany = person.transporterId !== user.transporterId;

  return (
    <ItemRow
      leading={<Avatar name={person.name} tone={person.active ? 'info' : 'neutral'} />}
      title={person.id === user.id ? t('people.you', { name: person.name }) : person.name}
      subtitle={isInOtherCompany ? person.transporterName : formatPhone(person.phone)}
      trailing={status && <PersonStatusBadge status={status} />}
      onPress={() => navigation.navigate('Person', { userId: person.id })}
    />
  );
}
