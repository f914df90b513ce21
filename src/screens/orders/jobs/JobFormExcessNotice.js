import { useFormState, useWatch } from 'react-hook-form';
import { parseWeight } from '../../../domain/weights';
import ExcessNotice from './ExcessNotice';

function listLoads({ drivers, plannedWeightT }, sign) {
  const { weightT = 0 } = parseWeight(plannedWeightT);
  return drivers.map(({ transporterId }) => ({ transporterId, weightT: sign * weightT }));
}

/** The ExcessNotice of the job form. An edited job already counts towards its order. */
export default function JobFormExcessNotice({ isEditing }) {
  const [orderId, drivers, plannedWeightT] = useWatch({ name: ['orderId', 'drivers', 'plannedWeightT'] });
  const { defaultValues } = useFormState();
  if (!orderId) return null;

  const removedLoads = isEditing ? listLoads(defaultValues, -1) : [];
  return (
    <ExcessNotice
      orderId={orderId}
      addedLoads={[...listLoads({ drivers, plannedWeightT }, 1), ...removedLoads]}
    />
  );
}
