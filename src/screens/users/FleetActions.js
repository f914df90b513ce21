import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconTile, ItemRow, Notice, RowGroup } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useSession';
import { spacing } from '../../theme/tokens';

/** The top of the People screen. */
export default function FleetActions({ isOnlyUser }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();

  return (
    <Column gap="md" style={styles.actions}>
      {isOnlyUser && <Notice tone="info" text={t(`users.onlyUser.${role}`)} />}
      <RowGroup>
        <ItemRow
          leading={<IconTile icon="document-attach-outline" />}
          title={t('driverImport.title')}
          subtitle={t('driverImport.hint')}
          onPress={() => navigation.navigate('ImportDrivers')}
        />
        {role === 'admin' && (
          <ItemRow
            leading={<IconTile icon="business-outline" />}
            title={t('transporters.title')}
            subtitle={t('transporters.hint')}
            onPress={() => navigation.navigate('TransporterList')}
          />
        )}
      </RowGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { marginBottom: spacing.sm },
});
