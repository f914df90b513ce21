import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import GradientCard from '../../../components/GradientCard';
import { FigureText, RowGroup, Text } from '../../../components/ui';
import { formatMoney } from '../../../domain/money';
import { useCurrentUser } from '../../../hooks/useSession';
import { spacing } from '../../../theme/tokens';
import AmountRow from './AmountRow';
import { describeCharge, formatLoadTotals } from './statementText';

const DISPLAY_CHARACTER_WIDTH = 19.2;
const HORIZONTAL_PADDING = 2 * (spacing.lg + spacing.xl);

/** The total and the charges of a draft or a statement. */
export default function StatementFigures({ figures }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const { width, fontScale } = useWindowDimensions();
  const totalText = formatMoney(figures.totalAmount, figures);
  // An amount must not wrap between its digits.
  const isLong = totalText.length * DISPLAY_CHARACTER_WIDTH * fontScale > width - HORIZONTAL_PADDING;

  return (
    <>
      <GradientCard accessible gap="xs">
        <Text variant="label" color="onFillMuted">
          {t(figures.status === 'void' ? 'statements.total.void' : `statements.total.${role}`)}
        </Text>
        <FigureText variant={isLong ? 'monoLarge' : 'monoDisplay'} color="onFill" value={totalText} />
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
