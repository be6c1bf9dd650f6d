import { toHex } from '@exodus/bytes/hex.js';
import type * as Keychain from 'react-native-keychain';

export type KeyLibraries = {
  keychain: Pick<
    typeof Keychain,
    | 'ACCESSIBLE'
    | 'STORAGE_TYPE'
    | 'getGenericPassword'
    | 'resetGenericPassword'
    | 'setGenericPassword'
  >;
  crypto: { getRandomValues(array: Uint8Array): Uint8Array };
};

const KEY_LENGTH_BYTES = 32;

function getServiceName(generation: number) {
  return `app.yesterway.database.${generation}`;
}

/** Resolves to null if no key is stored. Rejects if the keychain is locked or fails. */
export async function readDatabaseKey(
  { keychain }: KeyLibraries,
  generation: number,
): Promise<string | null> {
  const credentials = await keychain.getGenericPassword({
    service: getServiceName(generation),
  });
  return credentials ? credentials.password : null;
}

/** Stores a random key and returns it in hexadecimal. */
export async function createDatabaseKey(
  { keychain, crypto }: KeyLibraries,
  generation: number,
): Promise<string> {
  const key = toHex(crypto.getRandomValues(new Uint8Array(KEY_LENGTH_BYTES)));
  const result = await keychain.setGenericPassword('database', key, {
    service: getServiceName(generation),
    // Both let a background launch read the key while the screen is locked.
    accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!result) {
    throw new Error(`The keychain did not store database key ${generation}`);
  }
  return key;
}

export async function deleteDatabaseKey(
  { keychain }: KeyLibraries,
  generation: number,
): Promise<void> {
  await keychain.resetGenericPassword({ service: getServiceName(generation) });
}
