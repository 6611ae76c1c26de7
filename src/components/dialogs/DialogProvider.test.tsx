import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { flushUpdates, renderApp } from '../../../test/helpers/renderApp';
import { enterCustomLength, pressControl } from '../../../test/helpers/userActions';
import { MOTION_DURATION_MS } from '../../theme/tokens';

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test('moves the screen reader to the title of a new dialog', async () => {
  await renderApp();

  await pressControl('radio', 'Custom');
  await flushUpdates(MOTION_DURATION_MS);

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus');
});

test('makes VoiceOver speak the error of a field', async () => {
  await renderApp();
  jest.replaceProperty(Platform, 'OS', 'ios');

  await enterCustomLength('901');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
    'Choose a length from 0:15 to 15:00.',
    { queue: true },
  );
});

describe('Android’s back gesture', () => {
  /** Opens a dialog, and returns a function that calls the listeners as Android does. */
  async function openDialog() {
    type Listener = Parameters<typeof BackHandler.addEventListener>[1];
    const listeners = new Set<Listener>();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    await renderApp();
    jest.replaceProperty(Platform, 'OS', 'android');
    await pressControl('radio', 'Custom');
    const event = { type: 'hardwareBackPress', timeStamp: 0 };
    return () => act(async () => [...listeners].reverse().some((listener) => listener(event)));
  }

  test('dismisses the dialog', async () => {
    const goBack = await openDialog();

    await goBack();

    expect(screen.queryByText('Custom length')).toBeNull();
  });

  test('leaves a dialog that a sheet covers', async () => {
    const goBack = await openDialog();
    await act(async () => router.navigate('/rewind'));

    await goBack();

    expect(screen.getByText('Custom length', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
