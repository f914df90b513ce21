import { useTranslation } from 'react-i18next';
import PersonStatusBadge from '../../components/people/PersonStatusBadge';
import { Avatar, ItemRow } from '../../components/ui';
import { formatPhone } from '../../utils/phoneNumbers';
import { joinDetails, preventLineBreaks } from '../../utils/text';

export default function InvitationRow({ invitation, onPress }) {
  const { t } = useTranslation();
  return (
    <ItemRow
      leading={<Avatar name={invitation.name} tone="neutral" />}
      title={invitation.name}
      subtitle={joinDetails(t(`roles.${invitation.role}`), preventLineBreaks(formatPhone(invitation.phone)))}
      trailing={<PersonStatusBadge status="pending" />}
      onPress={onPress}
    />
  );
}
