import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Steps that many flows share. A string name matches exactly. */
export function createAppDriver(page: Page) {
  const dialog = page.getByRole('dialog');

  /** Inactive screens stay mounted, and only role queries skip them. */
  const restrictToActiveScreen = (locator: Locator) =>
    locator
      .and(page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });

  const getButton = (name: Name) =>
    page.getByRole('button', { name, exact: true });

  const pressButton = (name: Name) => getButton(name).click();

  const fillField = (name: string, text: string) =>
    page.getByRole('textbox', { name, exact: true }).fill(text);

  async function submitName(name: string) {
    await fillField('Name', name);
    await pressButton('Save');
    await expect(dialog).toBeHidden();
  }

  return {
    dialog,
    stayCards: restrictToActiveScreen(page.getByTestId('stay-card')),
    placeDetail: page.getByRole('region', { name: 'Place detail' }),
    recordingSwitch: page.getByRole('switch', { name: /Recording|Paused/ }),
    getButton,
    pressButton,
    fillField,
    submitName,

    getText: (text: Name) =>
      restrictToActiveScreen(page.getByText(text, { exact: true })),

    /** The value of the figure with this label. */
    getFigure: (label: string) =>
      page
        .getByRole('group', { name: new RegExp(`^${label}: `) })
        .getByText(/./)
        .first(),

    openTab: (name: 'Map' | 'History' | 'Stays' | 'Routes') =>
      page.getByRole('tab', { name }).click(),

    selectOption: (name: Name) =>
      page.getByRole('radio', { name, exact: true }).click(),

    /** Saves what History has selected. */
    async saveRoute(name: string) {
      await pressButton('Save route');
      await submitName(name);
    },

    async chooseFile(name: string, text: string) {
      const chooser = page.waitForEvent('filechooser');
      await pressButton('Choose files');
      await (
        await chooser
      ).setFiles({
        name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(text),
      });
    },

    /** Presses an export button and returns the text of the file. */
    async exportFile(buttonName: Name) {
      const download = page.waitForEvent('download');
      await pressButton(buttonName);
      return readFile(await (await download).path(), 'utf8');
    },
  };
}
