import { DevSettings } from 'react-native';
import { BILLING_STATES } from './billing.fake';
import type { DevOptions } from './devOptions';
import { SCENARIOS } from './scenarios';

export function addDevMenuItems(launchApp: (options: DevOptions) => void): void {
  for (const scenario of Object.keys(SCENARIOS))
    DevSettings.addMenuItem(`Replace data: ${scenario}`, () => launchApp({ scenario }));
  for (const billing of BILLING_STATES)
    DevSettings.addMenuItem(`Billing: ${billing}`, () => launchApp({ billing }));
  DevSettings.addMenuItem('Calendar: denied', () => launchApp({ calendar: 'denied' }));
  DevSettings.addMenuItem('Calendar: allowed', () => launchApp({}));
}
