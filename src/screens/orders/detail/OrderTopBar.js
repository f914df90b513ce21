import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import HeaderSurface from '../../../components/HeaderSurface';
import { IconButton, Row, Text } from '../../../components/ui';
import { useIsAdmin } from '../../../hooks/useSession';
import { spacing } from '../../../theme/tokens';
import OrderMenuSheet from './OrderMenuSheet';

export default function OrderTopBar({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <HeaderSurface isFilled>
      <Row gap="xs" style={styles.row}>
        <IconButton
          icon="chevron-back"
          color="onFill"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <Text variant="mono" color="onFill" style={styles.reference}>
          {order.ref}
        </Text>
        {isAdmin && (
          <IconButton
            icon="ellipsis-horizontal"
            tone="shaded"
            label={t('orders.menu')}
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </Row>
      {isMenuOpen && <OrderMenuSheet order={order} onClose={() => setIsMenuOpen(false)} />}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingLeft: spacing.xs, paddingRight: spacing.lg },
  reference: { flex: 1 },
});
