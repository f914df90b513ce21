import { useRef, useState } from 'react';
import { useRuntime } from '../../../hooks/useRuntime';
import { isClientError } from '../../../utils/errors';
import { useOrderMutation } from '../useOrders';

/** Use one instance a form. A request whose response is lost may have been stored, so a retry edits that order. */
export function useCreateOrder() {
  const [id] = useState(useRuntime().generateId);
  const hasLostResponse = useRef(false);

  return useOrderMutation(async (api, input) => {
    const order = await api.createOrder({ id, ...input }).catch((error) => {
      if (!isClientError(error)) hasLostResponse.current = true;
      throw error;
    });
    // The server ignores the fields of a repeated ID.
    return hasLostResponse.current ? api.editOrder(id, input) : order;
  });
}
