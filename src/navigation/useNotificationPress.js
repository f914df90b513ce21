import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import { getNotificationRoute } from '../domain/notifications';
import { useRuntime } from '../hooks/useRuntime';
import { useCurrentUser } from '../hooks/useSession';
import { logUnexpectedError } from '../utils/logging';
import { navigationRef } from './navigationRef';

function openRoute({ name, params }) {
  const currentRoute = navigationRef.getCurrentRoute();
  if (currentRoute?.name === name && shallow(currentRoute.params, params)) return;

  // `navigate` would reuse an open screen of that name, with its state, for a different record.
  const createAction = name === 'Tabs' ? StackActions.popTo : StackActions.push;
  navigationRef.dispatch(createAction(name, params));
}

/** Opens the target of a system notification that the user taps, also when the tap launches the app. */
export function useNotificationPress() {
  const { notificationInbox, pushGateway } = useRuntime();
  const user = useCurrentUser();

  useEffect(
    () =>
      pushGateway.onNotificationPress((notification) => {
        if (notification.userId !== user.id) return;
        notificationInbox.markRead(notification).catch(logUnexpectedError);
        openRoute(getNotificationRoute(notification, user));
      }),
    [notificationInbox, pushGateway, user],
  );
}
