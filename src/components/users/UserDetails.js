import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getExpiryTone } from '../../domain/expiry';
import { useDaysUntilExpiry } from '../../hooks/useDaysUntilExpiry';
import { spacing } from '../../theme/tokens';
import { formatDate } from '../../utils/dates';
import { formatPhone } from '../../utils/phoneNumbers';
import ExpiryBadge from '../documents/ExpiryBadge';
import { RowGroup, ValueRow } from '../ui';

function OptionalValueRow({ label, value }) {
  const { t } = useTranslation();
  return (
    <ValueRow label={label} value={value ?? t('users.notAdded')} valueVariant={value ? 'mono' : 'body'} />
  );
}

/** A user's phone and, for a driver, the licence. */
export default function UserDetails({ user }) {
  const { t } = useTranslation();
  const { phone, licenceNo, licenceExpiry } = user;
  const daysUntilExpiry = useDaysUntilExpiry(licenceExpiry);
  const isDriver = user.role === 'driver';

  return (
    <RowGroup>
      <ValueRow label={t('users.phone')} value={formatPhone(phone)} />
      {isDriver && <OptionalValueRow label={t('users.licenceNo')} value={licenceNo} />}
      {isDriver && (
        <View>
          <OptionalValueRow
            label={t('users.licenceExpiry')}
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
