/** Text that Android shows outside the app. iOS reads its own from Info.plist. */
export const system = {
  notification: {
    channelName: 'Recording',
    title: 'Recording your way',
    text: 'Your history stays on this phone.',
  },
  // The geolocation library replaces the braces with Android's own label.
  backgroundPermissionRationale: {
    title: 'Keep recording when Yesterway is closed?',
    message:
      'Choose “{backgroundPermissionOptionLabel}” so that Yesterway can record your location while it is closed or not in use. Your history stays on this phone.',
    positiveAction: 'Open settings',
    negativeAction: 'Not now',
  },
} as const;
