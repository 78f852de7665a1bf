import { screen } from '@testing-library/react-native';
import { SANDBOX_DELAY_MILLISECONDS } from '../../../dev/billing.fake';
import { buildDocument, buildPlannedDocument } from '../../../test/factories';
import {
  advanceTime,
  getButton,
  openTab,
  pressButtons,
  readStoredDocument,
  renderApp,
} from '../../../test/renderApp';

const STORE_UNAVAILABLE = 'Store unavailable, try again later';

async function openPaywall(billingState = 'free') {
  const services = await renderApp(buildDocument());
  services.billing.state = billingState;
  await openTab('Auto-Week');
  await advanceTime(SANDBOX_DELAY_MILLISECONDS);
  return services;
}

async function pressAndWait(name) {
  await pressButtons(name);
  await advanceTime(SANDBOX_DELAY_MILLISECONDS);
}

test('the button is busy while the price loads', async () => {
  await renderApp(buildDocument());

  await openTab('Auto-Week');

  expect(getButton('Checking the price…')).toBeBusy();
});

test('the button is busy while the purchase runs', async () => {
  await openPaywall();

  await pressButtons('Buy Pro for $4.99');

  expect(getButton('Purchasing…')).toBeBusy();
});

test('an unreachable store says so, and the price can be requested again', async () => {
  const { billing } = await openPaywall('offline');
  expect(screen.getByRole('alert')).toHaveTextContent(STORE_UNAVAILABLE);

  billing.state = 'free';
  await pressAndWait('Try again');

  expect(getButton('Buy Pro for $4.99')).toBeEnabled();
});

test.each([
  ['refuses', 'Buy Pro for $4.99', STORE_UNAVAILABLE],
  ['refuses', 'Restore purchases', STORE_UNAVAILABLE],
  ['free', 'Restore purchases', 'No purchase to restore'],
])('in the state %s, "%s" shows "%s" and grants nothing', async (billingState, buttonName, expectedText) => {
  const services = await openPaywall(billingState);

  await pressAndWait(buttonName);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  expect((await readStoredDocument(services)).entitlement.pro).toBe(false);
});

test('a restored purchase opens Auto-Week', async () => {
  await openPaywall('pro');

  await pressAndWait('Restore purchases');

  expect(getButton('Plan my week')).toBeOnTheScreen();
});

test.each([
  ['offline', true],
  ['free', false],
])(
  'when the store is %s at launch, a stored Pro becomes %s and the plans stay',
  async (billingState, expectedPro) => {
    const services = await renderApp(buildPlannedDocument(1), {
      configure: ({ billing }) => (billing.state = billingState),
    });

    expect(await readStoredDocument(services)).toMatchObject({
      entitlement: { pro: expectedPro },
      weekPlans: { length: 1 },
    });
  },
);
