import { useTranslation } from 'react-i18next';
import { useDaysUntilExpiry } from '../../hooks/useDaysUntilExpiry';
import { formatDate } from '../../utils/dates';
import { formatPhone } from '../../utils/phoneNumbers';
import ExpiryBadge from '../documents/ExpiryBadge';
import { Column, Row, RowGroup, ValueRow } from '../ui';

function OptionalValueRow({ label, value }) {
  const { t } = useTranslation();
  return (
    <ValueRow label={label} value={value ?? t('people.notAdded')} valueVariant={value ? 'mono' : 'body'} />
  );
}

/** A user's phone and, for a driver, the licence. */
export default function PersonDetails({ person }) {
  const { t } = useTranslation();
  const { phone, licenceNo, licenceExpiry } = person;
  const daysUntilExpiry = useDaysUntilExpiry(licenceExpiry);
  const isDriver = person.role === 'driver';

  return (
    <RowGroup>
      <ValueRow label={t('people.phone')} value={formatPhone(phone)} />
      {isDriver && <OptionalValueRow label={t('people.licenceNo')} value={licenceNo} />}
      {isDriver && (
        <Row>
          <Column flex={1}>
            <OptionalValueRow
              label={t('people.licenceExpiry')}
              value={licenceExpiry && formatDate(licenceExpiry)}
            />
          </Column>
          <ExpiryBadge daysUntilExpiry={daysUntilExpiry} />
        </Row>
      )}
    </RowGroup>
  );
}
