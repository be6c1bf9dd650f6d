import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/test';

async function exportBackup(app: AppDriver) {
  await app.openTab('Map');
  await app.pressButton('Settings');
  return app.exportFile(/^Export backup/);
}

async function importBackup(app: AppDriver, backupText: string) {
  await app.pressButton(/^Import history/);
  await app.chooseFile('backup.json', backupText);
  await app.pressButton('Import');
}

async function readStaysScreen(app: AppDriver) {
  await expect(app.stayCards.first()).toBeVisible();
  return {
    count: await app.getFigure('Stays').textContent(),
    total: await app.getFigure('Total').textContent(),
    newestStay: await app.stayCards.first().textContent(),
  };
}

function parseBackupContents(backupText: string) {
  const { settings, namedPlaces, savedRoutes, addressSpans, fixes } =
    JSON.parse(backupText);
  return { settings, namedPlaces, savedRoutes, addressSpans, fixes };
}

test.beforeEach(async ({ app, simulator }) => {
  await simulator.openSample({ dayCount: 3 });
  await app.recordingSwitch.click();
  await expect(app.recordingSwitch).not.toBeChecked();
});

test('export, delete all and import restore everything', async ({ app }) => {
  await app.openTab('Stays');
  const originalStays = await readStaysScreen(app);
  const backupText = await exportBackup(app);
  const originalContents = parseBackupContents(backupText);
  expect(originalContents.savedRoutes).toHaveLength(1);

  await app.pressButton('Delete all data');
  await app.pressButton('Delete all');
  await expect(app.getText('No movement recorded yet')).toBeVisible();
  await app.pressButton('Settings');
  await importBackup(app, backupText);
  await app.pressButton('Search stays');

  expect(await readStaysScreen(app)).toEqual(originalStays);
  expect(parseBackupContents(await exportBackup(app))).toEqual(
    originalContents,
  );
});

test('importing a backup of the same history adds nothing', async ({ app }) => {
  await importBackup(app, await exportBackup(app));

  await expect(app.getText('You already have all of this')).toBeVisible();
});
