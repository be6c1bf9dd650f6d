import Papa from 'papaparse';

import type { Stay } from '@/lib/stays/stay';
import { MINUTE_MS } from '@/lib/time/durations';
import { exportStaysCsv } from '@/transfer/writers/stays-csv';

import { createExportRecorder } from './support/files';

const LABELS = {
  place: 'Place',
  arrival: 'Arrival',
  departure: 'Departure',
  weekday: 'Weekday',
  hours: 'Hours',
  latitude: 'Latitude',
  longitude: 'Longitude',
  ongoing: 'ongoing',
};
const ARRIVAL_TS = Date.parse('2024-06-15T23:30:00-03:00');
const STAY: Stay = {
  startTs: ARRIVAL_TS,
  endTs: ARRIVAL_TS + 100 * MINUTE_MS,
  utcOffsetMin: -180,
  weekday: 6,
  lat: -34.60372249,
  lon: -58.381592,
  radiusM: 20,
  fixCount: 5,
  status: 'closed',
  address: 'Av. Córdoba 1, Buenos Aires',
  placeId: null,
  placeName: null,
};

/** Serves the stays one a page. */
async function writeCsvText(stays: Stay[]) {
  const files = createExportRecorder();
  await exportStaysCsv(files, {
    name: 'Stays',
    labels: LABELS,
    stayCount: stays.length,
    async readPage(lastStay) {
      const index = lastStay ? stays.indexOf(lastStay) + 1 : 0;
      return stays.slice(index, index + 1);
    },
  });
  return files.output.text;
}

async function writeCsvRows(stays: Stay[]) {
  return Papa.parse(await writeCsvText(stays), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

test('writes local times and plain numbers, with a byte-order mark and CRLF', async () => {
  expect(await writeCsvText([STAY])).toBe(
    '\uFEFFPlace,Arrival,Departure,Weekday,Hours,Latitude,Longitude\r\n' +
      '"Av. Córdoba 1, Buenos Aires",2024-06-15 23:30,2024-06-16 01:10,Saturday,1.67,-34.603722,-58.381592\r\n',
  );
});

test('writes every page in order, preferring a place name to the address', async () => {
  const names = ['Home', 'The "Office"', '家\nHome'];

  const rows = await writeCsvRows(
    names.map(placeName => ({ ...STAY, placeName })),
  );

  expect(rows).toMatchObject(names.map(name => ({ Place: name })));
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1\n+1'])(
  'the name %j stays text',
  async placeName => {
    expect(await writeCsvRows([{ ...STAY, placeName }])).toMatchObject([
      { Place: `'${placeName}` },
    ]);
  },
);

test('an open stay has no departure time', async () => {
  expect(await writeCsvRows([{ ...STAY, status: 'open' }])).toMatchObject([
    { Departure: 'ongoing' },
  ]);
});
