import { AxeBuilder } from '@axe-core/playwright';
import type { Locator } from '@playwright/test';

import { GOOGLE_TIMELINE_JSON } from './support/google-timeline';
import { expect, test } from './support/test';

/** Waits for landmark, then checks its screen in both colour schemes. */
async function auditScreen(landmark: Locator) {
  const page = landmark.page();
  await expect(landmark).toBeVisible();

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Legacy mode saves opening a page for each run; the app has no cross-origin frame.
    const builder = new AxeBuilder({ page })
      .options({ resultTypes: ['violations'] })
      .setLegacyMode();
    if (colorScheme === 'dark') {
      builder.withRules('color-contrast');
    }
    const { violations } = await builder.analyze();
    const seriousFaults = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`));
    expect.soft(seriousFaults, `${landmark}, ${colorScheme}`).toEqual([]);
  }
}

test('onboarding and empty screens pass axe', async ({ app, simulator }) => {
  await simulator.openFresh();
  await auditScreen(app.getText('Step 1 of 2'));
  await app.pressButton('Not now');
  await auditScreen(app.getText('Location off — open settings'));
  await app.openTab('History');
  await auditScreen(app.getText('No movement recorded yet'));
  await app.openTab('Stays');
  await auditScreen(app.getText('No stays match these conditions'));
  await app.openTab('Routes');
  await auditScreen(app.getButton('Open History'));
});

test.describe('with sample history', () => {
  test.beforeEach(({ simulator }) => simulator.openSample({ dayCount: 3 }));

  test('Map and the place screens pass axe', async ({ page, app, map }) => {
    await auditScreen(app.getFigure('Distance'));
    await map.getMarkers('Stay at Studio').first().click();
    await auditScreen(app.getButton(/stays here/));
    await app.pressButton('Nearby');
    await auditScreen(page.getByTestId('nearby-place').first());
    await app.pressButton('Back');
    await app.pressButton('Street view');
    await auditScreen(page.getByTitle('Street imagery'));
  });

  test('History passes axe', async ({ app }) => {
    await app.openTab('History');
    await app.pressButton(/Drag the ends to trim/);
    await auditScreen(app.getButton('Forget'));
    await app.pressButton('Save route');
    await app.pressButton('Save');
    await auditScreen(app.getText('Enter a name'));
    await app.pressButton('Cancel');
    await app.pressButton('Play');
    await app.pressButton('Pause');
    await auditScreen(app.getButton('Close playback'));
    await app.pressButton(/^Choose dates/);
    await auditScreen(app.getButton(/12 June 2026, has history/));
  });

  test('Stays passes axe', async ({ page, app, map }) => {
    await app.openTab('Stays');
    await auditScreen(app.stayCards.first());
    await app.selectOption('Places');
    await auditScreen(page.getByTestId('ranked-place').first());
    await app.selectOption('Map');
    await auditScreen(map.getMarkers(/stays?, /).first());
    await app.pressButton('Near a pin');
    await auditScreen(app.getButton('Search here'));
  });

  test('the stay filters pass axe', async ({ page, app }) => {
    await app.openTab('Stays');
    for (const name of [
      'Dates',
      'Time of day',
      'Days of the week',
      'Minimum duration',
    ]) {
      await app.pressButton(new RegExp(`^${name}: `));
      await auditScreen(page.getByRole('dialog', { name }));
      await app.pressButton('Done');
    }
  });

  test('Saved Routes passes axe', async ({ app }) => {
    await app.openTab('Routes');
    await auditScreen(app.getButton(/^Drive to the foundry/));
    await app.pressButton(/^Drive to the foundry/);
    await auditScreen(app.getButton('Play'));
    await app.pressButton(/^Actions for/);
    await auditScreen(app.getButton('Rename'));
    await app.pressButton('Delete');
    await auditScreen(app.getText('Delete this route?'));
  });

  test('Settings and its pages pass axe', async ({ page, app }) => {
    await app.pressButton('Settings');
    await auditScreen(page.getByRole('heading', { name: 'Settings' }));
    for (const name of ['Named places', 'Services', 'Privacy']) {
      await app.pressButton(new RegExp(`^${name}`));
      await auditScreen(page.getByRole('heading', { name, exact: true }));
      await app.pressButton('Back');
    }
  });
});

test('importing during onboarding passes axe', async ({ app, simulator }) => {
  await simulator.openFresh();
  await app.pressButton('Import history');
  await auditScreen(app.getButton('Choose files'));
  await app.chooseFile('Timeline.json', GOOGLE_TIMELINE_JSON);
  await auditScreen(app.getText('Ready to import'));
  await app.pressButton('Import');
  await auditScreen(app.getText('Import complete'));
});
