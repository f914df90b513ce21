import { useTranslation } from 'react-i18next';
import GradientCard from '../../../components/GradientCard';
import TotalText from '../../../components/TotalText';
import { RowGroup, Text } from '../../../components/ui';
import { formatMoney } from '../../../domain/money';
import { useCurrentUser } from '../../../hooks/useSession';
import AmountRow from './AmountRow';
import { describeCharge, formatLoadTotals } from './statementText';

/** The total and the charges of a draft or a statement. */
export default function StatementFigures({ figures }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();

  return (
    <>
      <GradientCard accessible gap="xs">
        <Text variant="label" color="onFillMuted">
          {t(figures.status === 'void' ? 'statements.total.void' : `statements.total.${role}`)}
        </Text>
        <TotalText value={formatMoney(figures.totalAmount, figures)} />
        <Text variant="small" color="onFillMuted">
          {formatLoadTotals(figures.loadCount, figures.paidWeightT)}
        </Text>
      </GradientCard>
      {figures.charges.length > 0 && (
        <RowGroup>
          {figures.charges.map((charge) => (
            <AmountRow
              key={charge.kind + charge.rate}
              label={describeCharge(charge, figures)}
              value={formatMoney(charge.amount, figures)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
