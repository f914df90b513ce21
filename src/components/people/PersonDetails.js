import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDaysUntilExpiry } from '../../hooks/useDaysUntilExpiry';
import { spacing } from '../../theme/tokens';
import { formatDate } from '../../utils/dates';
import { getExpiryTone } from '../../utils/expiry';
import { formatPhone } from '../../utils/phoneNumbers';
import ExpiryBadge from '../documents/ExpiryBadge';
import { RowGroup, ValueRow } from '../ui';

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
        <View>
          <OptionalValueRow
            label={t('people.licenceExpiry')}
            value={licenceExpiry && formatDate(licenceExpiry)}
          />
          {getExpiryTone(daysUntilExpiry) && (
            <View style={styles.badge}>
              <ExpiryBadge daysUntilExpiry={daysUntilExpiry} />
            </View>
          )}
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-end', marginTop: -spacing.sm, marginBottom: spacing.md },
});
