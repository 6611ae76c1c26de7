import { DefaultTheme, Stack, ThemeProvider, type NativeStackNavigationOptions } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { DialogProvider } from '../../components/dialogs/DialogProvider';
import { ToastHost } from '../../components/toast/ToastHost';
import { useRuntime } from '../../RuntimeContext';
import { SurfaceContext, useColors } from '../../theme/useColors';
import { useSpeechToasts } from '../clipDetail/useSpeechToasts';
import { useCommandToasts } from '../record/useCommandToasts';

// Android detaches the screen below a plain modal, which would stop the camera.
const SHEET_OPTIONS: NativeStackNavigationOptions =
  Platform.OS === 'android'
    ? {
        presentation: 'transparentModal',
        animation: 'slide_from_bottom',
        contentStyle: { backgroundColor: 'transparent' },
      }
    : { presentation: 'modal' };

/** For sheets with a timeline, where a drag must never dismiss them. */
const FIXED_SHEET_OPTIONS = { ...SHEET_OPTIONS, gestureEnabled: false };

export function RootLayout() {
  const colors = useColors();
  const isOnboarded = useStore(useRuntime().onboarding.store, (state) => state.isCompleted);
  useCommandToasts();
  useSpeechToasts();
  const navigationTheme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.screenSurface },
  };
  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <Stack screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="clip/[id]" options={SHEET_OPTIONS} />
          <Stack.Screen name="import" options={SHEET_OPTIONS} />
          <Stack.Screen name="paywall" options={SHEET_OPTIONS} />
          <Stack.Screen name="editor/[id]" options={FIXED_SHEET_OPTIONS} />
          <Stack.Screen name="rewind" options={FIXED_SHEET_OPTIONS} />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}

function renderScreenLayout(props: { options: NativeStackNavigationOptions; children: ReactNode }) {
  return (
    <SurfaceContext value={props.options.presentation ? 'sheet' : 'screen'}>
      <DialogProvider>{props.children}</DialogProvider>
    </SurfaceContext>
  );
}
