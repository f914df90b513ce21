import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import RouteTitle from '../../../components/jobs/RouteTitle';
import { Column, Figure, FigureText, GradientPanel, Row, Text } from '../../../components/ui';
import { formatWeight } from '../../../domain/weights';
import { spacing } from '../../../theme/tokens';
import { joinDetails } from '../../../utils/text';
import { formatPeriod } from '../../reports/reportPeriods';
import OrderProgressBar from '../OrderProgressBar';
import { formatTotalWeight } from '../orderText';

export default function OrderSummary({ order }) {
  const { t } = useTranslation();

  return (
    <GradientPanel style={styles.panel}>
      <Column>
        <RouteTitle job={order} variant="heading" color="onFill" />
        <Text variant="small" color="onFillMuted">
          {`${joinDetails(order.cargo, order.customerName, order.customerRef)}\n${formatPeriod(order)}`}
        </Text>
      </Column>
      <Row accessible align="baseline" canWrap>
        <FigureText
          variant="monoDisplay"
          color="onFill"
          value={formatTotalWeight(Math.abs(order.remainingWeightT))}
        />
        <Text color="onFillMuted">
          {t(order.remainingWeightT < 0 ? 'orders.overTarget' : 'orders.leftOf', {
            weight: formatWeight(order.targetWeightT),
          })}
        </Text>
      </Row>
      <OrderProgressBar totals={order} isOnFill />
      <Row gap="md" canWrap>
        <Figure
          color="onFill"
          label={t('orders.delivered')}
          value={formatTotalWeight(order.deliveredWeightT)}
        />
        <Figure
          color="onFill"
          label={t('orders.inTransit')}
          value={formatTotalWeight(order.inTransitWeightT)}
        />
        <Figure
          color="onFill"
          label={t('orders.assigned')}
          value={formatTotalWeight(order.assignedWeightT)}
        />
      </Row>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
