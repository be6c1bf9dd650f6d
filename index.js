// The entry point of release builds. Debug builds start from dev/phone/index.js.
import '@/services/phone/polyfills';
import './global.css';

import { openRuntime } from '@/runtime/runtime';
import { registerPhoneApp } from '@/services/phone/register-app';

import { App } from './App';

registerPhoneApp({ App, openRuntime });
