import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as common from './en/common';
import * as history from './en/history';
import * as importErrors from './en/import-errors';
import * as importing from './en/importing';
import * as map from './en/map';
import * as places from './en/places';
import * as settings from './en/settings';
import * as stays from './en/stays';

const translation = {
  ...common,
  ...history,
  ...importErrors,
  ...importing,
  ...map,
  ...places,
  ...settings,
  ...stays,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
