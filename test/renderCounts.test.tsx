import { act } from '@testing-library/react-native';
import { Profiler } from 'react';
import { buildActivity, buildDocument, buildPlannedDocument, buildSession } from './factories';
import { advanceTime, beginDrag, openTab, pressButtons, renderApp } from './renderApp';
import * as AppTextModule from '../src/ui/AppText';
import { DURATIONS } from '../src/ui/theme/motion';

/** Returns a mock that is called at each React commit. */
async function renderProfiledApp(document) {
  const onRender = jest.fn();
  const ProfilerWrapper = ({ children }) => (
    <Profiler id="app" onRender={onRender}>
      {children}
    </Profiler>
  );
  await renderApp(document, { wrapper: ProfilerWrapper });
  return onRender;
}

test('a timer tick renders only the texts of the dial', async () => {
  const renderText = jest.spyOn(AppTextModule, 'AppText');
  const activity = buildActivity();
  await renderApp(
    buildDocument({ activities: [activity], focusSession: buildSession({ activityId: activity.id }) }),
  );
  await pressButtons('Open timer');
  // The navigators render once more at the end of their transition.
  await advanceTime(500);
  renderText.mockClear();

  await advanceTime(1000);

  expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(['14:59', 'ends at 7:15']);
});

test('the frames of a spin cause no render', async () => {
  const onRender = await renderProfiledApp(buildDocument({ activities: [buildActivity(), buildActivity()] }));
  await pressButtons('Pull lever');
  await advanceTime(100);
  onRender.mockClear();

  await advanceTime(DURATIONS.spin - 200);

  expect(onRender).not.toHaveBeenCalled();
});

test.each(['lever', 'block'])('the frames of a %s drag cause no render', async (target) => {
  const document = buildPlannedDocument(2);
  const onRender = await renderProfiledApp(document);
  await openTab(target === 'lever' ? 'Wheel' : 'Auto-Week');
  const gesture = await beginDrag(
    target === 'lever' ? 'lever' : `block-${document.weekPlans[0].blocks[0].id}`,
  );
  await advanceTime(100);
  onRender.mockClear();

  for (let distance = 1; distance <= 30; distance++) {
    await act(async () => gesture.update({ translationX: distance, translationY: distance }));
    await advanceTime(16);
  }

  expect(onRender).not.toHaveBeenCalled();
});
