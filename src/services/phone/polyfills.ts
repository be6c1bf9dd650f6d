// Web APIs that Hermes lacks, or that React Native only approximates.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';

import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

Object.assign(globalThis, { TextDecoder });
