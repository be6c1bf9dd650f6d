export const common = {
  appName: 'Yesterway',
  back: 'Back',
  cancel: 'Cancel',
  clearSearch: 'Clear search',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  done: 'Done',
  integerError: 'Enter a whole number from {{min}} to {{max}}',
  loading: 'Loading',
  minutes: 'Minutes',
  name: 'Name',
  nameErrors: {
    empty: 'Enter a name',
    tooLong: 'Use {{max}} characters or fewer',
  },
  noMovement: 'No movement recorded yet',
  radius: { m: 'Radius in metres', ft: 'Radius in feet' },
  retry: 'Try again',
  save: 'Save',
  today: 'Today',
} as const;

export const tabs = {
  Map: 'Map',
  History: 'History',
  Stays: 'Stays',
  Routes: 'Routes',
} as const;

export const figures = {
  distance: 'Distance',
  moving: 'Moving',
  elapsed: 'Elapsed',
  stays_one: 'Stay',
  stays_other: 'Stays',
  total: 'Total',
  mostCommon: 'Most common',
} as const;

export const counts = {
  fixes_one: '{{count}} fix',
  fixes_other: '{{count, number}} fixes',
  stays_one: '{{count}} stay',
  stays_other: '{{count, number}} stays',
} as const;

export const units = {
  m: '{{value}} m',
  km: '{{value}} km',
  ft: '{{value}} ft',
  mi: '{{value}} mi',
  speed: { km: 'km/h', mi: 'mph' },
  seconds: '{{value}} s',
  minutes: '{{value}} min',
  hours: '{{value}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  days: '{{days}} d',
  daysAndHours: '{{days}} d {{hours}} h',
  megabytes: '{{value}} MB',
  percent: '{{value}}%',
} as const;

/** date-fns format strings. */
export const datePatterns = {
  day: 'd MMM',
  dayYear: 'd MMM yyyy',
  weekdayDay: 'EEE, d MMM',
  weekdayDayYear: 'EEE, d MMM yyyy',
  full: 'EEEE, d MMMM yyyy',
  month: 'MMM',
  monthYear: 'MMMM yyyy',
} as const;

export const calendar = {
  title: 'Choose dates',
  day: 'One day',
  range: 'Date range',
  dayWithData: '{{date}}, has history',
  previous: { month: 'Previous month', year: 'Previous year' },
  next: { month: 'Next month', year: 'Next year' },
  pickFirstDay: 'Tap the first day',
  pickLastDay: 'Now tap the last day',
  tooLong: 'That is {{dayCount}} days. Choose {{maxDayCount}} days or fewer.',
} as const;

export const jobs = {
  recover: 'Finishing an interrupted task',
  rebuild: 'Updating past stays',
  delete: 'Deleting',
  read: 'Reading files',
  merge: 'Adding to your history',
  undo: 'Undoing the import',
  export: 'Preparing the file',
} as const;

export const errors = {
  crashTitle: 'Something went wrong',
  crashDetail: 'This screen stopped working. Your history is not affected.',
  readTitle: 'Couldn’t read your history',
  readDetail: 'If this keeps happening, close and reopen Yesterway.',
  write:
    'Couldn’t save that. Check that your phone has free storage, then try again.',
  export:
    'Couldn’t write the file. Check that your phone has free storage, then try again.',
  delete:
    'Couldn’t finish deleting. Check that your phone has free storage, then try again.',
  recovery:
    'Couldn’t finish an interrupted task. Free up some storage, then reopen Yesterway.',
  unreadableDatabase: {
    title: 'Couldn’t open your history',
    detail:
      'Nothing has been deleted. Unlock your phone and check that it has free storage, then try again.',
  },
  newerDatabase: {
    title: 'Update Yesterway',
    detail:
      'Your history was saved by a newer version of the app. It is untouched, and will open once you update.',
  },
  archive: {
    action: 'Start afresh',
    title: 'Start with an empty history?',
    message:
      'The unreadable history is set aside on this phone, not deleted. You can then import a backup.',
  },
} as const;
