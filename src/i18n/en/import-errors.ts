export const importErrors = {
  ambiguousDate:
    '“{{fileName}}” has dates such as {{example}}, where the day and the month could be either way round. Save the dates year first, like 2024-01-31, and try again.',
  busy: 'Another import is still running. Wait for it to finish or reopen Yesterway, then try again.',
  damagedArchive:
    '“{{fileName}}” can’t be unpacked because the zip is damaged or incomplete. Download it again.',
  emptyArchive:
    '“{{fileName}}” has no location history inside. For Google Timeline, export it from your phone. For a spreadsheet, save it as CSV.',
  emptyFile: '“{{fileName}}” is empty. Export or download it again.',
  expired: 'This import is no longer waiting. Choose the files again.',
  malformed:
    '“{{fileName}}” is damaged: part of it has a missing or stray bracket, comma, quote or tag. Export or download it again.',
  newerBackup:
    '“{{fileName}}” is a backup from a newer version of Yesterway. Update the app, then try again.',
  noAccuratePositions:
    'No position in “{{fileName}}” is accurate to 100 m or better, so none can be used. Choose another file.',
  noBackupVersion:
    '“{{fileName}}” is a backup whose version number is missing or was changed. Use the file as Yesterway exported it.',
  noPositionColumns:
    '“{{fileName}}” needs a latitude column and a longitude column. Name them “latitude” and “longitude” in the header row.',
  noRecords:
    '“{{fileName}}” has no recorded positions in it. Choose a file that holds a track or a timeline.',
  noTimeColumn:
    '“{{fileName}}” has no column for the date and time. Name it “time” in the header row.',
  noTimes:
    'The positions in “{{fileName}}” have no usable times: they are missing, before 2000 or in the future. Export a recorded track with its times, not a planned route.',
  noValidPositions:
    '“{{fileName}}” has no valid coordinates. Latitude and longitude must be in degrees, like 48.8584 and 2.2945.',
  notText:
    '“{{fileName}}” isn’t a text file that Yesterway can read; it may be a photo or a document. Choose a JSON, GPX, CSV or zip file. From a spreadsheet, save as “CSV UTF-8”.',
  recordTooLarge:
    '“{{fileName}}” has a single entry larger than 16 MB, so it is probably damaged. Export it again.',
  takeoutSettings:
    '“{{fileName}}” holds your Google Timeline settings, not your history. Choose Records.json or the monthly files, or export Timeline from your phone.',
  tooLarge:
    'With “{{fileName}}”, this import is over 8 GB unpacked. Export only your location history, or import fewer files at a time.',
  tooManyRecords:
    '“{{fileName}}” has over 200,000 positions in a single hour, or that many routes, places or addresses. Split it into smaller files.',
  truncated:
    '“{{fileName}}” stops before its end, as if a download or copy was cut short. Export or download it again.',
  unknownFormat:
    '“{{fileName}}” isn’t in a format that Yesterway reads. Choose a Yesterway backup, a Google Timeline or Takeout export, a GPX track, or a CSV with time, latitude and longitude columns.',
  unreadableFile:
    '“{{fileName}}” couldn’t be read. Save a copy on this phone and choose it again.',
  unreadableTimes:
    '“{{fileName}}” has times such as “{{example}}”, which Yesterway can’t read as a date with a time of day. Save them like 2024-01-31 18:30:00 and try again.',
  unsupportedArchive:
    '“{{fileName}}” has a password or an unusual kind of compression. Unpack it first, then choose the files inside.',
} as const;
