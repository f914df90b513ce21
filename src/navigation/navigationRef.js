import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigation that no screen starts, such as resuming an interrupted form. */
export const navigationRef = createNavigationContainerRef();
