import { useTranslation } from 'react-i18next';
import ChoiceRow from '../../../components/forms/ChoiceRow';
import { IconTile, ItemRow, RowGroup } from '../../../components/ui';
import { useFeedback } from '../../../hooks/useFeedback';
import { formatHaulageRate, formatStandingTerms } from '../orderText';
import { useOrderMutation } from '../useOrders';

/** A transporter's rates, and whether their drivers may take the next load. */
export default function OwnAllocationCard({ order }) {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const [allocation] = order.allocations;
  const { mutate, isPending, variables } = useOrderMutation((api, canSelfAssign) =>
    api.setSelfAssignment(order.id, canSelfAssign),
  );

  return (
    <RowGroup title={t('orders.yourTerms')}>
      <ItemRow
        leading={<IconTile icon="cash-outline" />}
        title={formatHaulageRate(allocation, order)}
        subtitle={formatStandingTerms(allocation, order)}
      />
      <ChoiceRow
        role="checkbox"
        leading={<IconTile icon="repeat" />}
        title={t('orders.selfAssignment')}
        subtitle={t('orders.selfAssignmentHint')}
        isChecked={isPending ? variables : allocation.canSelfAssign}
        disabled={isPending}
        onPress={() => mutate(!allocation.canSelfAssign, { onError: showError })}
      />
    </RowGroup>
  );
}
