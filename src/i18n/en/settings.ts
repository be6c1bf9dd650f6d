export const preferences = {
  title: 'Settings',
  sampling: {
    title: 'Sampling mode',
    footer:
      'Shorter intervals draw finer tracks and use more battery. GPS turns off while the phone is still.',
    batterySaver: 'Battery saver',
    balanced: 'Balanced',
    precise: 'Precise',
    interval: 'Every {{seconds}} s',
  },
  stayRadiusM: {
    title: 'Stay radius',
    detail: 'How far you can move and still be in the same place.',
  },
  stayMinMinutes: {
    title: 'Shortest stay',
    detail: 'How long you must be in one place for it to count as a stay.',
  },
  staysFooter: 'Changes apply to past stays too.',
  units: { title: 'Units', km: 'Kilometres', mi: 'Miles' },
  connections: 'Services and privacy',
  backup: {
    title: 'Backup',
    footer:
      'Your phone’s own backup doesn’t include Yesterway, so an exported file is your only other copy. Anyone who has the file can read it.',
    export: 'Export backup',
    never: 'No backup yet',
    last: 'Last backup {{date}}',
  },
  storage: {
    title: 'On this phone',
    footer: 'A fix is one recorded position.',
    fixes: 'Fixes',
    since: 'History since',
    size: 'Size',
  },
} as const;

export const deletion = {
  before: 'Delete history before a date',
  beforeInstruction: 'Tap the first day to keep.',
  beforeTitle: 'Delete older history?',
  beforePeriod: 'before {{date}}',
  during: 'on {{times}}',
  fixesOnly: 'This deletes what was recorded {{period}}: {{fixes}}.',
  fixesAndStays:
    'This deletes what was recorded {{period}}: {{fixes}} and {{stays}}.',
  nothing: 'Nothing was recorded {{period}}.',
  affectedRoutes_one:
    '{{count}} saved route will keep its figures but lose its line.',
  affectedRoutes_other:
    '{{count}} saved routes will keep their figures but lose their lines.',
  irreversible: 'This can’t be undone.',
  done: 'History deleted',
  all: 'Delete all data',
  allTitle: 'Delete all data?',
  allMessage:
    'This deletes {{fixes}}, {{stays}}, and every saved route, named place and address from this phone.',
  allConfirm: 'Delete all',
  allDone: 'All data deleted',
} as const;

export const services = {
  title: 'Services',
  summary: 'Addresses, nearby and street view',
  introduction:
    'These three features ask a server that you choose, such as one you host. Until you set one, nothing is sent. A server also sees your IP address and the app’s name.',
  notSet: 'Not set',
  notConfigured: 'No server is set for this yet, so nothing was sent.',
  failure: 'You may be offline, or the server didn’t answer.',
  url: 'Server address',
  urlHint:
    'A key can go at the end, like ?key=abc. Test asks about the Eiffel Tower, not about you.',
  urlErrors: {
    malformed: 'Enter an address like https://maps.example.org',
    insecure:
      'Use an address that starts with https://, so your positions are encrypted on the way',
    credentials:
      'Leave out the user name and password. A key can go at the end, like ?key=abc',
  },
  remove: 'Remove server',
  test: 'Test',
  testPassed: 'The server answered correctly',
  testErrors: {
    unreachable:
      'Couldn’t reach the server. Check the address and your connection.',
    timeout: 'The server took too long to answer.',
    refused:
      'The server refused the request (HTTP {{status}}). Check the address and any key.',
    malformed:
      'The server answered, but not as this kind of server should. Check the address.',
  },
  reverseGeocode: {
    title: 'Addresses',
    server: 'Nominatim server',
    setUp: 'Set up address lookup',
    sends:
      'Sends the app’s language and the coordinates of each pin you open and of every stay that has no address, past ones included. At most one a second, while the app is open. Never dates or times.',
    attribution: 'Addresses © OpenStreetMap contributors',
  },
  searchNearby: {
    title: 'Nearby places',
    server: 'Overpass server',
    setUp: 'Set up nearby search',
    sends:
      'Sends the pin’s coordinates, the radius and the category when you search.',
    attribution: 'Places © OpenStreetMap contributors',
  },
  imageryAt: {
    title: 'Street view',
    server: 'Panoramax server',
    setUp: 'Set up street view',
    sends:
      'Sends a small area around the point when you open Street view, then shows the server’s own viewer, which may load maps from other sites.',
    attribution: 'Imagery © Panoramax contributors',
  },
} as const;

export const privacy = {
  title: 'Privacy',
  summary: 'What leaves this phone',
  local: 'Kept on this phone',
  outgoing: 'Leaves this phone',
  history: {
    title: 'Your history',
    detail:
      'Tracks, stays, routes and place names are stored encrypted, and left out of iCloud and Android backups. Yesterway has no account, server, analytics or ads.',
  },
  map: {
    title: 'The map view',
    detail:
      'Google provides the map, so it learns which area is on screen. Its map also collects a device identifier and usage and crash data. Your tracks are drawn on the phone.',
  },
  lookups: {
    title: 'Addresses, nearby and street view',
    detail:
      'Coordinates go to the servers you set under Services. With none set, nothing is sent.',
  },
  navigation: {
    title: 'Navigation',
    detail:
      'When you tap Navigate, the destination goes to your maps app, or to Google Maps in the browser.',
  },
  exports: {
    title: 'Files you export',
    detail:
      'Backups, GPX and CSV files go only where you send them. They are not encrypted.',
  },
} as const;
