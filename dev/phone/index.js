// The entry point of debug builds: the phone app, with a stand-in for each lookup that has no server.
import '@/services/phone/polyfills';
import '../../global.css';

import { openRuntime } from '@/runtime/runtime';
import { registerPhoneApp } from '@/services/phone/register-app';

import { App } from '../../App';
import { createLookupStandIns } from '../stand-ins/lookups';

registerPhoneApp({ App, openRuntime, fallbackLookups: createLookupStandIns() });
