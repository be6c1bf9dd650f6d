export const history = {
  previous_one: 'Previous day',
  previous_other: 'Previous {{count}} days',
  next_one: 'Next day',
  next_other: 'Next {{count}} days',
  chooseDates: 'Choose dates: {{dates}}',
  emptyDetail: 'Days with history have a dot in the calendar.',
  colorBySpeed: 'Colour by speed',
  untrimmed: 'Drag the ends to trim',
  trimHint: 'Shows buttons that move each end',
  selected: 'Selected {{times}}',
  edges: {
    startTs: {
      name: 'Selection start',
      earlier: 'Start earlier',
      later: 'Start later',
    },
    endTs: {
      name: 'Selection end',
      earlier: 'End earlier',
      later: 'End later',
    },
  },
  deselect: 'Deselect',
  gpxNamePattern: "'Track' yyyy-MM-dd HH:mm",
  forget: 'Forget',
  forgetTitle: 'Forget this stretch?',
} as const;

export const timeline = {
  title: 'Timeline',
  allDay: 'All day',
  until: 'Until {{time}}',
  from: 'From {{time}}',
  trip: '{{distance}} trip',
  tripHint: 'Selects this trip',
  gap: 'Nothing recorded',
  gapDistance: '{{distance}} in a straight line, not counted',
  withinStays: 'Movement within stays',
  withinStaysDetail: 'Part of the total distance',
  moving: '{{duration}} moving',
} as const;

export const playback = {
  play: 'Play',
  pause: 'Pause',
  close: 'Close playback',
  position: 'Playback time',
  marker: 'Playback position',
} as const;

export const routes = {
  title: 'Saved Routes',
  search: 'Search by name',
  empty: 'Save a section from History to see it here',
  emptyDetail: 'Tap a trip or trim a day, then tap Save route.',
  openHistory: 'Open History',
  noMatch: 'No route has that name',
  noMatchDetail: 'Try a shorter search.',
  save: 'Save route',
  saved: 'Route saved',
  placeholder: 'What was this route?',
  tooShort: 'Select a longer section',
  menu: 'Actions for {{name}}',
  rename: 'Rename',
  renameTitle: 'Rename route',
  exportGpx: 'Export GPX',
  deleteTitle: 'Delete this route?',
  deleteMessage:
    '“{{name}}” will be removed from Saved Routes. Your history stays as it is.',
  historyRemoved: 'History removed',
  historyRemovedDetail:
    'Its line can’t be drawn any more. The figures are as you saved them.',
} as const;
