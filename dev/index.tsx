import { registerRootComponent } from 'expo';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { readQueryOptions } from './browserStandIns';
import { createDevServices } from './createDevServices';
import { addDevMenuItems } from './devMenu';
import type { DevOptions } from './devOptions';
import { App } from '../src/App';
import type { Services } from '../src/services/ports/services';

function DevApp(): ReactNode {
  const [launch, setLaunch] = useState<{ services: Services; count: number }>();

  useEffect(() => {
    async function launchApp(options: DevOptions): Promise<void> {
      const services = await createDevServices(options);
      setLaunch((previous) => ({ services, count: (previous?.count ?? 0) + 1 }));
    }
    if (Platform.OS !== 'web') addDevMenuItems(launchApp);
    void launchApp(Platform.OS === 'web' ? readQueryOptions() : {});
  }, []);

  return launch && <App key={launch.count} services={launch.services} />;
}

registerRootComponent(DevApp);
