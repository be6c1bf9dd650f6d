import type { SettingChange } from '@/lib/import-report';
import type { SettingsStore } from '@/stores/settings';
import type { BackupContents } from '@/transfer/backup-format';

import type { HistoryContext } from '../history-context';
import { rebuildStays } from '../rebuild-stays';

export function listSettingChanges(
  settings: SettingsStore,
  newSettings: BackupContents['settings'],
): SettingChange[] {
  const values: Record<string, unknown> = settings.getState();
  return Object.entries(newSettings)
    .map(([key, newValue]) => ({ key, oldValue: values[key], newValue }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue);
}

/** Skips a setting whose value is no longer oldValue, since the owner has changed it. */
export async function applySettingChanges(
  history: HistoryContext,
  settings: SettingsStore,
  changes: SettingChange[],
) {
  if (changes.length === 0) {
    return;
  }
  const values: Record<string, unknown> = settings.getState();
  const entries = changes
    .filter(({ key, oldValue }) => values[key] === oldValue)
    .map(({ key, newValue }) => [key, newValue]);
  await settings.updateState(Object.fromEntries(entries));
  await rebuildStays(history);
}

export function invertSettingChange({
  key,
  oldValue,
  newValue,
}: SettingChange): SettingChange {
  return { key, oldValue: newValue, newValue: oldValue };
}
