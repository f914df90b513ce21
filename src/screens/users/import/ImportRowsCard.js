import { useTranslation } from 'react-i18next';
import ListCard from '../../../components/ListCard';
import { Avatar, IconTile, ItemRow, Text } from '../../../components/ui';
import UserStatusBadge from '../../../components/users/UserStatusBadge';
import { formatPhone } from '../../../utils/phoneNumbers';
import { joinDetails, preventLineBreaks } from '../../../utils/text';
import { useGrowingList } from './useGrowingList';

const ICONS_BY_FIELD = {
  name: 'person-outline',
  phone: 'call-outline',
  transporterName: 'business-outline',
  licenceExpiry: 'calendar-outline',
};

function InvalidRow({ row: { rowNumber, name, errorCode, errorField, errorText } }) {
  const { t } = useTranslation();
  const icon = errorCode === 'duplicate_phone' ? 'copy-outline' : ICONS_BY_FIELD[errorField];

  return (
    <ItemRow
      leading={<IconTile icon={icon ?? 'alert-circle-outline'} tone="error" />}
      title={joinDetails(t('spreadsheets.row', { rowNumber }), name)}
      subtitle={t([`driverImport.errors.${errorCode}`, `spreadsheets.cellErrors.${errorCode}`], {
        field: errorField && t(`driverImport.fields.${errorField}`),
        text: errorText,
      })}
    />
  );
}

function ValidRow({ row: { name, phone, transporterName, vehicleReg, status, errorCode } }) {
  const registration = vehicleReg && <Text variant="monoSmall">{vehicleReg}</Text>;
  return (
    <ItemRow
      leading={<Avatar name={name} tone={status === 'new' ? 'info' : 'neutral'} />}
      title={name}
      subtitle={[preventLineBreaks(formatPhone(phone)), transporterName].filter(Boolean).join('\n')}
      trailing={errorCode === 'user_deactivated' ? <UserStatusBadge status="deactivated" /> : registration}
    />
  );
}

/** The preview's rows of one status. It renders nothing without rows. */
export default function ImportRowsCard({ title, rows }) {
  const list = useGrowingList(rows);
  if (rows.length === 0) return null;

  const ImportRow = rows[0].status === 'invalid' ? InvalidRow : ValidRow;
  return (
    <ListCard title={title} list={list} renderRow={(row) => <ImportRow key={row.rowNumber} row={row} />} />
  );
}
