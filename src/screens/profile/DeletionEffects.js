import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, RowGroup, Text } from '../../components/ui';
import { useIsDriver } from '../../hooks/useSession';
import { spacing } from '../../theme/tokens';

// Keys under `deletion.item`.
const DRIVER_EFFECTS = {
  removedItems: ['driverAccount', 'documents', 'positions', 'access'],
  keptItems: ['driverRecords', 'messages', 'othersText'],
};
const STAFF_EFFECTS = {
  removedItems: ['staffAccount', 'access'],
  keptItems: ['staffRecords', 'messages', 'othersText'],
};

function EffectGroup({ title, items, icon, color }) {
  const { t } = useTranslation();
  return (
    <RowGroup title={title}>
      {items.map((item) => (
        <Row key={item} gap="md" align="flex-start" style={styles.row}>
          <Icon name={icon} color={color} />
          <Text>{t(`deletion.item.${item}`)}</Text>
        </Row>
      ))}
    </RowGroup>
  );
}

export default function DeletionEffects() {
  const { t } = useTranslation();
  const { removedItems, keptItems } = useIsDriver() ? DRIVER_EFFECTS : STAFF_EFFECTS;

  return (
    <>
      <EffectGroup
        title={t('deletion.removedTitle')}
        items={removedItems}
        icon="trash-outline"
        color="error"
      />
      <EffectGroup
        title={t('deletion.keptTitle')}
        items={keptItems}
        icon="archive-outline"
        color="textMuted"
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
