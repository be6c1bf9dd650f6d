export const welcome = {
  allow: 'Allow',
  notNow: 'Not now',
  foreground: {
    step: 'Step 1 of 2',
    title: 'Remember everywhere you’ve been',
    detail:
      'Allow location to draw your days. It is recorded on this phone only, with no account and no server.',
  },
  background: {
    step: 'Step 2 of 2',
    title: 'Keep recording from your pocket',
    detail:
      'Choose “Always” or “Allow all the time”. Otherwise Yesterway records only while it is open.',
  },
} as const;

export const map = {
  label: 'Map',
  recording: 'Recording',
  paused: 'Paused',
  locating: 'locating',
  atRest: 'at rest',
  fixAge: '{{age}} ago',
  center: 'Centre on me',
  satellite: 'Satellite',
  noPosition: 'Couldn’t find your position. Check that location is on.',
  revoked: 'Location access was turned off, so recording is paused',
  emptyWhileRecording: 'Your track will appear here as you move.',
  emptyWhilePaused: 'Tap Paused to start recording.',
  ownPosition: 'Your position',
  pin: 'Pin',
  stayAt: 'Stay at {{place}}',
  trackStart: 'Start of track',
  trackEnd: 'End of track',
  notices: {
    locationOff: {
      title: 'Location off — open settings',
      detail: 'Recording needs it.',
    },
    foregroundOnly: {
      title: 'Recording only while the app is open',
      detail: 'Tap to allow location all the time.',
    },
    approximate: {
      title: 'Precise location is off',
      detail:
        'Approximate positions can’t be recorded. Turn it on in settings.',
    },
    writeError: {
      title: 'Couldn’t save your latest positions',
      detail: 'They are waiting. Free up some storage, then tap to try again.',
    },
  },
} as const;
