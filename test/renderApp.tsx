import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createTestServices } from './createTestStore';
import { App } from '../src/App';
import { MAIN_FILE_NAME } from '../src/storage/fileNames';
import { SAVE_DELAY_MILLISECONDS } from '../src/storage/saveQueue';
import { DURATIONS } from '../src/ui/theme/motion';

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function launchApp(services, wrapper) {
  await render(<App services={services} />, { wrapper });
  await advanceTime(0);
}

/** Renders the real app on fake services. Without `document` it is a fresh install. */
export async function renderApp(document, { configure, wrapper, ...clockOptions } = {}) {
  const services = createTestServices(document, clockOptions);
  configure?.(services);
  await launchApp(services, wrapper);
  return services;
}

/** Lets the pending save finish, and returns what is on disk. */
export async function readStoredDocument(services) {
  await advanceTime(SAVE_DELAY_MILLISECONDS);
  return JSON.parse(services.documentFiles.files.get(MAIN_FILE_NAME));
}

/** Ends the app after its pending save, and launches it again at `now`. */
export async function restartApp(services, now) {
  await advanceTime(SAVE_DELAY_MILLISECONDS);
  await screen.unmount();
  if (now) jest.setSystemTime(Date.parse(now));
  await launchApp(services);
}

/** Sends the app to the background, and brings it back at `now`. */
export async function resumeAppAt(services, now) {
  await act(async () => services.device.setForeground(false));
  jest.setSystemTime(Date.parse(now));
  await act(async () => services.device.setForeground(true));
  await advanceTime(250);
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressControl(role, name) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

export async function pressButtons(...names) {
  for (const name of names) await pressControl('button', name);
}

/** Presses a button several times before the app can render in between. */
export async function pressRepeatedly(name, pressCount) {
  const { onClick } = getButton(name).props;
  await act(async () => {
    for (let index = 0; index < pressCount; index++) onClick({ nativeEvent: {}, stopPropagation: jest.fn() });
  });
  await advanceTime(0);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function typeText(label, text) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function runAccessibilityAction(name, actionName) {
  await fireEvent(getButton(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Starts the pan gesture with this `testID`. */
export async function beginDrag(testId) {
  const gesture = createGestureController(testId);
  await act(async () => {
    gesture.begin();
    gesture.activate();
  });
  return gesture;
}

/** `ending` is `end` or `cancel`. */
export async function runDrag(testId, translation, ending = 'end') {
  const gesture = await beginDrag(testId);
  await act(async () => {
    gesture.update(translation);
    gesture[ending](translation);
  });
  await advanceTime(0);
}

export async function waitForSpin() {
  await advanceTime(DURATIONS.spin);
}

export async function pullLever() {
  await pressButtons('Pull lever');
  await waitForSpin();
}

export async function completeSpin() {
  await pullLever();
  await pressButtons('Start', 'Done', 'Tap to continue');
}
