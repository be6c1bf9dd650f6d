import type { ComponentType } from 'react';

import type { Clock } from './clock';
import type { FileService } from './files';
import type { ImageryViewProps, LookupServices } from './lookups';
import type { MapComponents } from './map';
import type { PositionSource } from './position-source';
import type { DatabaseFile } from './sql-connection';

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

/** Compatible with React's useSyncExternalStore. */
export type ObservableFlag = {
  getValue(): boolean;
  subscribe(listener: () => void): () => void;
};

/** Everything outside the app. An entry point builds these and passes them to App. */
export type Services = {
  clock: Clock;
  databaseFile: DatabaseFile;
  keyValueStorage: KeyValueStorage;
  positionSource: PositionSource;
  files: FileService;
  isOnline: ObservableFlag;
  isForeground: ObservableFlag;
  links: {
    /** Rejects when no app handles url. */
    openUrl(url: string): Promise<void>;
    openSystemSettings(): Promise<void>;
  };
  copyToClipboard(text: string): void;
  triggerHaptic(): void;
  hideSplash(): void;
  map: MapComponents;
  ImageryView: ComponentType<ImageryViewProps>;
  /** Used for each lookup that has no server configured. Absent in release builds. */
  fallbackLookups?: LookupServices;
};
