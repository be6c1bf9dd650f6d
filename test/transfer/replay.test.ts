import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { parseTraceCsv } from '../../dev/replay/trace-csv';
import { createWalk } from './support/fixtures';

const directory = mkdtempSync(path.join(tmpdir(), 'yesterway-replay-'));

afterAll(() => rmSync(directory, { recursive: true }));

function runReplay(...args: string[]) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/replay/main.ts', ...args],
    { encoding: 'utf8' },
  );
}

function writeInput(name: string, text: string) {
  const filePath = path.join(directory, name);
  writeFileSync(filePath, text);
  return filePath;
}

test('a live trace and the backup exported from it print the same summary', () => {
  const rows = createWalk().map(
    ({ timestamp, lat, lon }) => `${timestamp},${lat},${lon}`,
  );
  const tracePath = writeInput(
    'trace.csv',
    ['timestamp_ms,lat,lon', ...rows].join('\n'),
  );
  const backupPath = path.join(directory, 'backup.json');
  const expectedSummary = {
    fixes: 20,
    segments: 1,
    distance_m: 1900,
    moving_s: 1140,
    elapsed_s: 1140,
    stays: [],
  };

  const liveRun = runReplay('--live', tracePath, '--export', backupPath);
  const importRun = runReplay(backupPath);

  expect(JSON.parse(liveRun.stdout)).toEqual(expectedSummary);
  expect(JSON.parse(importRun.stdout)).toMatchObject({
    ...expectedSummary,
    points_read: 20,
    visits_read: 0,
  });
});

test('a refused file prints its message on stderr and exits with status 1', () => {
  expect(runReplay(writeInput('empty.gpx', ''))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: '“empty.gpx” is empty. Export or download it again.\n',
  });
});

test('an invalid trace is refused by row and column', () => {
  expect(() => parseTraceCsv('timestamp_ms,lat,lon\n1,2,3\n4,north,6')).toThrow(
    'Trace row 2: missing or invalid lat',
  );
});
