import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import HeaderSurface from '../../../components/HeaderSurface';
import { IconButton, Row, Text } from '../../../components/ui';
import { spacing } from '../../../theme/tokens';

/** The part of the header that stays when the rest has scrolled away. */
export default function JobTopBar({ job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HeaderSurface isFilled>
      <Row gap="xs" style={styles.row}>
        <IconButton
          icon="chevron-back"
          color="onFill"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        <Text variant="mono" color="onFill" numberOfLines={1} style={styles.reference}>
          {job.ref}
        </Text>
      </Row>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingLeft: spacing.xs, paddingRight: spacing.lg },
  reference: { flex: 1 },
});
