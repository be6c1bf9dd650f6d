import { type ComponentType, useEffect } from 'react';
import { AppRegistry } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';

import type { LookupServices } from '@/services/lookups';
import type { Services } from '@/services/services';

import { name as appName } from '../../../app.json';
import { createPhoneServices } from './phone-services';

type PhoneAppOptions = {
  App: ComponentType<{ services: Services }>;
  openRuntime(
    services: Services,
  ): Promise<{ recorder: { synchronize(): Promise<void> } }>;
  fallbackLookups?: LookupServices;
};

/** Registers the root component, and the task that Android runs for each event while the app is closed. */
export function registerPhoneApp({
  App,
  openRuntime,
  fallbackLookups,
}: PhoneAppOptions) {
  const services = { ...createPhoneServices(), fallbackLookups };

  function PhoneRoot() {
    // Independent of the database: if that cannot be opened, positions still queue up.
    useEffect(() => services.positionSource.initialize(), []);
    return <App services={services} />;
  }

  AppRegistry.registerComponent(appName, () => PhoneRoot);
  BackgroundGeolocation.registerHeadlessTask(async () => {
    const { recorder } = await openRuntime(services);
    await recorder.synchronize();
  });
}
