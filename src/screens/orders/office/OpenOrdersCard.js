import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, RowGroup, Text } from '../../../components/ui';
import { useCurrentUser } from '../../../hooks/useSession';
import { spacing } from '../../../theme/tokens';
import OrderRow from '../OrderRow';

/** A transporter who has never had an order sees nothing. */
export default function OpenOrdersCard({ summary: { openOrders, hasOrders } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  if (!hasOrders && role !== 'admin') return null;

  const listButton = hasOrders && (
    <Button
      variant="link"
      size="inline"
      label={t('office.seeAll')}
      onPress={() => navigation.navigate('OrderList')}
    />
  );

  return (
    <RowGroup title={t(hasOrders ? 'office.openOrders' : 'orders.title')} action={listButton}>
      {openOrders.map((order) => (
        <OrderRow key={order.id} order={order} />
      ))}
      {openOrders.length === 0 && (
        <Column gap="md" style={styles.invitation}>
          <Text color="textMuted">{t(`orders.invitation.${role}`)}</Text>
          {role === 'admin' && (
            <Button
              variant="secondary"
              size="medium"
              icon="add"
              label={t('orders.new')}
              onPress={() => navigation.navigate('OrderForm')}
            />
          )}
        </Column>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  invitation: { paddingVertical: spacing.lg },
});
