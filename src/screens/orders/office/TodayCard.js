import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import GradientCard from '../../../components/GradientCard';
import { Figure, Icon, Row, Text, Touchable } from '../../../components/ui';
import { useOrganisationDate } from '../../../hooks/useOrganisationDate';
import { spacing } from '../../../theme/tokens';
import { formatDate } from '../../../utils/dates';
import { formatTotalWeight } from '../orderText';

export default function TodayCard({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCurrent = summary.date === useOrganisationDate();

  return (
    <Touchable onPress={() => navigation.navigate('Deliveries', { preset: 'today' })}>
      <GradientCard gap="sm" style={styles.card}>
        <Row justify="space-between">
          <Text variant="label" color="onFillMuted">
            {isCurrent ? t('dates.today') : formatDate(summary.date)}
          </Text>
          <Icon name="chevron-forward" size={18} color="onFill" />
        </Row>
        <Row gap="md" canWrap>
          <Figure
            color="onFill"
            label={t('orders.delivered')}
            value={formatTotalWeight(summary.deliveredWeightT)}
          />
          <Figure
            color="onFill"
            label={t('orders.inTransit')}
            value={formatTotalWeight(summary.inTransitWeightT)}
          />
          <Figure color="onFill" label={t('office.vehicles')} value={String(summary.vehicleCount)} />
        </Row>
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.lg },
});
