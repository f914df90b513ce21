import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { joinDetails } from '../utils/text';
import { useQueueState } from './useQueue';
import { useRuntime } from './useRuntime';

/** What only this phone has. `description` is empty when everything is sent. */
export function useUnsentWork() {
  const { t } = useTranslation();
  const itemCount = useQueueState((queue) => queue.items.length);
  const hasRejectedItem = useQueueState((queue) => queue.items.some((item) => item.rejectionCode));
  const positionCount = useStore(useRuntime().tracker.trackingStore, (state) => state.unsentPositionCount);
  const description = joinDetails(
    itemCount > 0 && t('profile.unsent', { count: itemCount }),
    positionCount > 0 && t('profile.unsentPositions', { count: positionCount }),
  );
  return { itemCount, hasRejectedItem, positionCount, description };
}

/** True while location updates run only to send the records of a job that has ended. */
export function useIsSendingAfterJob() {
  return useStore(useRuntime().tracker.trackingStore, (state) => state.isSendingAfterJob);
}
