// The only module that loads native libraries. Each adapter receives its own as an argument.
import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import * as DocumentPicker from '@react-native-documents/picker';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import BlobUtil from 'react-native-blob-util';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import * as Keychain from 'react-native-keychain';
import MapView, { Circle, Marker, Polyline } from 'react-native-maps';
import Share from 'react-native-share';
import { WebView } from 'react-native-webview';

import type { FileService } from '@/services/files';
import type { Services } from '@/services/services';

import { createPhoneClock } from './clock';
import { createPhoneDatabaseFile } from './database-file';
import type { KeyLibraries } from './database-key';
import { createShareableFile, deleteShareableFiles } from './export-files';
import { createForegroundFlag } from './foreground-flag';
import { createPhonePositionSource } from './geolocation/position-source';
import { createImageryView } from './ImageryView';
import { createMapCanvas } from './map/MapCanvas';
import {
  createMapCircle,
  createMapLine,
  createMapMarker,
} from './map/MapOverlays';
import { createOnlineFlag } from './online-flag';
import { deleteLocalCopies, pickLocalCopies } from './picked-files';

/** Installed by react-native-get-random-values, which ships no types. */
declare const crypto: KeyLibraries['crypto'];

function createFileService(): FileService {
  const libraries = {
    fs: BlobUtil.fs,
    picker: DocumentPicker,
    share: Share,
    platform: Platform,
  };
  return {
    pickFiles: () => pickLocalCopies(libraries),
    createExportFile: (name, mimeType) =>
      createShareableFile(libraries, name, mimeType),
    async deleteTemporaryFiles() {
      await deleteLocalCopies(libraries);
      await deleteShareableFiles(libraries);
    },
  };
}

export function createPhoneServices() {
  return {
    clock: createPhoneClock(Intl),
    databaseFile: createPhoneDatabaseFile({
      sqlite: { isSQLCipher, open },
      keychain: Keychain,
      crypto,
      blobUtil: BlobUtil,
      platform: Platform,
    }),
    keyValueStorage: AsyncStorage,
    positionSource: createPhonePositionSource({
      geolocation: BackgroundGeolocation,
      permissionsAndroid: PermissionsAndroid,
      storage: AsyncStorage,
      platform: Platform,
    }),
    files: createFileService(),
    isOnline: createOnlineFlag(NetInfo),
    isForeground: createForegroundFlag(AppState),
    links: {
      openUrl: url => Linking.openURL(url),
      openSystemSettings: () => Linking.openSettings(),
    },
    copyToClipboard: text => Clipboard.setString(text),
    triggerHaptic: () => HapticFeedback.trigger('impactMedium'),
    hideSplash: () => BootSplash.hide({ fade: true }),
    map: {
      Canvas: createMapCanvas(MapView),
      Line: createMapLine(Polyline),
      Circle: createMapCircle(Circle),
      Marker: createMapMarker(Marker),
    },
    ImageryView: createImageryView(WebView),
  } satisfies Services;
}
