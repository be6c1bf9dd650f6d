export const importing = {
  title: 'Import history',
  summary: 'Backup, Google Timeline, GPX or CSV',
  pick: 'Choose files',
  start: {
    title: 'Bring your history with you',
    detail:
      'Pick a Yesterway backup, a Google Timeline export, or GPX or CSV files. They are read on this phone.',
  },
  working: {
    title: 'Importing',
    detail: 'Keep Yesterway open. Recording carries on meanwhile.',
  },
  failed: 'Nothing was imported',
  unexpectedError:
    'The import couldn’t finish. Check that your phone has free storage, then try again.',
  interrupted:
    'Your last import was interrupted and has been undone. Please import the files again.',
  sources: {
    title: 'Where to get your file',
    android: {
      title: 'Google Timeline on Android',
      detail:
        'Phone Settings › Location › Location services › Timeline › Export Timeline data.',
    },
    iphone: {
      title: 'Google Timeline on iPhone',
      detail:
        'Google Maps › your picture › Your Timeline › ··· › Location & privacy settings › Export Timeline data.',
    },
    takeout: {
      title: 'An older Google Takeout',
      detail: 'Pick the whole zip, Records.json or the monthly files.',
    },
    backup: {
      title: 'Your previous phone',
      detail: 'In Yesterway there: Settings › Export backup.',
    },
    tracks: {
      title: 'Other apps',
      detail:
        'Export a GPX track, or a CSV with time, latitude and longitude columns.',
    },
  },
  counts: {
    fixes: 'Fixes',
    visits: 'Visits',
    addresses: 'Addresses',
    routes: 'Saved routes',
    places: 'Named places',
    settings: 'Settings',
    noTime: 'No usable time',
    invalid: 'No usable position',
    inaccurate: 'Poor accuracy',
    jump: 'Impossible jumps',
    covered: 'Already covered',
  },
  preview: {
    title: 'Ready to import',
    found: 'Found',
    skipped: 'Will be skipped',
    confirm: 'Import',
    mergeNote: 'History that is already on this phone is kept.',
    settingsNote:
      'The backup also restores your units, sampling mode and stay settings.',
    localTimeNote:
      'Times without a time zone are read as local time where they were recorded.',
  },
  report: {
    title: 'Import complete',
    nothingNew: 'You already have all of this',
    added: 'Added',
    skipped: 'Skipped',
    showDays: 'Show imported days',
    showStays: 'Search stays',
    importMore: 'Import more files',
  },
  undo: {
    action: 'Undo last import',
    summary: '{{fixes}}, imported {{date}}',
    title: 'Undo the last import?',
    message:
      'This removes everything imported on {{date}}, including {{fixes}}. The rest of your history stays as it is.',
    confirm: 'Undo import',
    done: 'Import undone',
  },
} as const;
