/** How each value of `useSharingStatus` is drawn. */
export const SHARING_APPEARANCES = {
  idle: { icon: 'location-outline', tone: 'neutral' },
  paused: { icon: 'pause-circle', tone: 'error' },
  approximate: { icon: 'warning-outline', tone: 'warning' },
  searching: { icon: 'locate-outline', tone: 'warning' },
  buffering: { icon: 'cloud-offline-outline', tone: 'info' },
  sharing: { icon: 'location', tone: 'success' },
};
