import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import ColumnsCard from '../../../components/spreadsheets/ColumnsCard';
import { Button, Card, Figure, Notice, Row } from '../../../components/ui';
import ImportRowsCard from './ImportRowsCard';
import InviteDriversFooter from './InviteDriversFooter';
import NewTransportersCard from './NewTransportersCard';
import { useInviteDrivers } from './useDriverImport';

const FIELD_NAMES = [
  'name',
  'surname',
  'phone',
  'transporterName',
  'vehicleReg',
  'trailerReg',
  'licenceNo',
  'licenceExpiry',
];
const REQUIRED_FIELD_NAMES = ['name', 'phone'];

/** A map from each transporter name that the organisation lacks to its row count. Null is the name of a blank cell. */
function countRowsByUnknownName(rows) {
  const rowCounts = new Map();
  for (const { transporterId, transporterName } of rows) {
    if (!transporterId) rowCounts.set(transporterName, (rowCounts.get(transporterName) ?? 0) + 1);
  }
  return rowCounts;
}

function buildInvitation(row, choicesByName) {
  const { name, phone, vehicleReg, trailerReg, licenceNo, licenceExpiry } = row;
  const choice = row.transporterId ? { id: row.transporterId } : choicesByName.get(row.transporterName);
  const transporterInput = choice.id
    ? { transporterId: choice.id }
    : { transporterName: choice.name, registrationNo: choice.registrationNo };
  return {
    role: 'driver',
    name,
    phone,
    vehicleReg,
    trailerReg,
    licenceNo,
    licenceExpiry,
    ...transporterInput,
  };
}

/** Each row's result, and the button that invites the new drivers. */
export default function ImportPreview({ header, spreadsheet }) {
  const { t } = useTranslation();
  const [choicesByName, setChoicesByName] = useState(() => new Map());
  const mutation = useInviteDrivers();
  // Reading a file unmounts this component, which would hide the result of the invitations being sent.
  const canReadFile = !mutation.isPending;
  const { columns, rows } = spreadsheet.preview;
  const fields = FIELD_NAMES.map((name) => ({
    name,
    label: t(`driverImport.fields.${name}`),
    isRequired: REQUIRED_FIELD_NAMES.includes(name),
  }));
  const hasRequiredColumns = REQUIRED_FIELD_NAMES.every((name) => columns[name]);
  const [newRows, existingRows, invalidRows] = ['new', 'existing', 'invalid'].map((status) =>
    rows.filter((row) => row.status === status),
  );
  const rowCountsByName = countRowsByUnknownName(newRows);
  const pickButtonProps = {
    icon: 'document-attach',
    label: t('spreadsheets.chooseAnotherFile'),
    onPress: spreadsheet.pickFile,
  };

  const footer =
    newRows.length > 0 ? (
      <InviteDriversFooter
        mutation={mutation}
        driverCount={newRows.length}
        unconfirmedCount={rowCountsByName.size - choicesByName.size}
        hasChoices={choicesByName.size > 0}
        buildInvitations={() => newRows.map((row) => buildInvitation(row, choicesByName))}
      />
    ) : (
      <Button {...pickButtonProps} />
    );

  return (
    <Screen header={header} banners={null} footer={footer}>
      <ScrollBody>
        {hasRequiredColumns && (
          <Card>
            <Row align="flex-end">
              <Figure label={t('driverImport.status.new')} value={String(newRows.length)} />
              <Figure label={t('driverImport.status.existing')} value={String(existingRows.length)} />
              <Figure
                label={t('driverImport.status.invalid')}
                value={String(invalidRows.length)}
                color={invalidRows.length > 0 ? 'error' : 'text'}
              />
            </Row>
            {newRows.length === 0 && <Notice tone="info" text={t('driverImport.nothingNew')} />}
          </Card>
        )}
        {canReadFile && <ColumnsCard fields={fields} spreadsheet={spreadsheet} />}
        <NewTransportersCard
          rowCountsByName={rowCountsByName}
          choicesByName={choicesByName}
          onChoose={(name, choice) => setChoicesByName((choices) => new Map(choices).set(name, choice))}
        />
        {hasRequiredColumns && <ImportRowsCard title={t('driverImport.leftOut')} rows={invalidRows} />}
        <ImportRowsCard title={t('driverImport.status.new')} rows={newRows} />
        <ImportRowsCard title={t('driverImport.status.existing')} rows={existingRows} />
        {canReadFile && newRows.length > 0 && <Button {...pickButtonProps} variant="link" size="medium" />}
      </ScrollBody>
    </Screen>
  );
}
