import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { playTapHaptic } from './haptics';

jest.mock('expo-haptics', () => ({
  AndroidHaptics: { Virtual_Key: 'virtual-key' },
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

test.each([
  ['android', 'virtual-key', performAndroidHapticsAsync],
  ['ios', 'light', impactAsync],
])('on %s, plays the %s feedback', (os, expectedFeedback, playFeedback) => {
  jest.replaceProperty(Platform, 'OS', os);

  playTapHaptic();

  expect(playFeedback).toHaveBeenCalledWith(expectedFeedback);
});
