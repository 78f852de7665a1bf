import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getButton, pressButtons, pullLever, renderApp, restartApp } from '../../../test/renderApp';

test('the third card ends on the empty Wheel', async () => {
  await renderApp();

  await fireEvent.scroll(screen.getByTestId('onboarding-pager'), {
    nativeEvent: { contentOffset: { x: 2 * Dimensions.get('window').width } },
  });
  await pressButtons('Let’s go');

  expect(getButton('Add your first activity')).toBeOnTheScreen();
});

test('onboarding shows at the first launch only', async () => {
  const services = await renderApp();
  await pressButtons('Skip');

  await restartApp(services);

  expect(getButton('Pull lever')).toBeOnTheScreen();
});

test('five taps lead from the first launch to a running timer', async () => {
  await renderApp();

  await pressButtons('Skip', 'Try a starter set', 'Workout');
  await pullLever();
  await pressButtons('Start');

  expect(screen.getByRole('timer')).toBeOnTheScreen();
});
