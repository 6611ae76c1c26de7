import { Button, HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  activityBackgroundTint,
  background,
  buttonStyle,
  clipShape,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity, type LiveActivityEnvironment } from 'expo-widgets';

import type { IndicatorStatus } from '../commands/remote/RecordingIndicator';

type Props = {
  /** modules/remote-commands removes it when JavaScript is not running. */
  status?: IndicatorStatus;
  timerLimitMs: number;
  /** Replaces a status that is missing or out of date. */
  staleTitle: string;
};

/** Runs in the widget extension's own runtime, so it can use only its arguments and @expo/ui. */
function RecordingActivity(
  { status, timerLimitMs, staleTitle }: Props,
  { isStale }: LiveActivityEnvironment,
) {
  'widget';

  // The dark theme's values: the Dynamic Island is always black.
  const colors = {
    surface: '#111113',
    label: '#FFFFFF',
    secondaryLabel: '#A1A1A8',
    recording: '#FF453A',
    paused: '#FF9F0A',
    primaryFill: '#0071E3',
    controlFill: '#2C2C2E',
  };
  const symbols = {
    save: 'square.and.arrow.down',
    marker: 'flag.fill',
    start: 'record.circle',
    stop: 'stop.fill',
  } as const;
  const bannerModifiers = [padding({ all: 16 }), activityBackgroundTint(colors.surface)];

  const renderLine = (
    text: string,
    size: number,
    weight: 'regular' | 'semibold',
    color: string,
  ) => (
    <Text
      modifiers={[
        font({ size, weight }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  );

  const renderButton = ({ command, label }: IndicatorStatus['buttons'][number]) => {
    const isPrimary = command === 'save';
    return (
      <Button
        key={command}
        target={command}
        modifiers={[buttonStyle('plain'), accessibilityLabel(label)]}
      >
        <HStack
          spacing={6}
          modifiers={[
            frame({ minWidth: 56, maxWidth: isPrimary ? 600 : 56, minHeight: 44, maxHeight: 44 }),
            background(isPrimary ? colors.primaryFill : colors.controlFill),
            clipShape('capsule'),
          ]}
        >
          <Image systemName={symbols[command]} color={colors.label} size={16} />
          {isPrimary ? renderLine(label, 16, 'semibold', colors.label) : null}
        </HStack>
      </Button>
    );
  };

  const buttons = status?.buttons ?? [];
  const buttonRow =
    buttons.length > 0 ? <HStack spacing={8}>{buttons.map(renderButton)}</HStack> : null;

  // iOS can drop background updates while recording continues, so a stale status keeps its buttons.
  if (!status || isStale) {
    const icon = <Image systemName="mic.slash.fill" color={colors.secondaryLabel} size={16} />;
    const message = (
      <Text modifiers={[font({ size: 15, weight: 'semibold' }), foregroundStyle(colors.label)]}>
        {staleTitle}
      </Text>
    );
    return {
      banner: (
        <VStack spacing={12} modifiers={bannerModifiers}>
          <HStack spacing={12}>
            {icon}
            {message}
            <Spacer />
          </HStack>
          {buttonRow}
        </VStack>
      ),
      compactLeading: icon,
      minimal: icon,
      expandedCenter: message,
      expandedBottom: buttonRow,
    };
  }

  const { title, detail, isRecording, timerStartMs, elapsedText } = status;
  const stateColor = isRecording ? colors.recording : colors.paused;

  const renderIcon = (size: number) => (
    <Image
      systemName={isRecording ? 'waveform' : 'pause.fill'}
      color={stateColor}
      size={size}
      modifiers={[accessibilityLabel(title)]}
    />
  );

  // A timer text takes all the width that it is offered, so it gets a fixed one.
  const renderTimer = (size: number, weight: 'light' | 'semibold') => {
    const modifiers = [
      font({ size, weight }),
      monospacedDigit(),
      foregroundStyle(stateColor),
      multilineTextAlignment('trailing'),
      frame({ width: size * 3.1, alignment: 'trailing' }),
    ];
    if (timerStartMs === null) return <Text modifiers={modifiers}>{elapsedText}</Text>;
    const interval = {
      lower: new Date(timerStartMs),
      upper: new Date(timerStartMs + timerLimitMs),
    };
    return <Text timerInterval={interval} countsDown={false} modifiers={modifiers} />;
  };

  const texts = (
    <VStack alignment="leading" spacing={2}>
      {renderLine(title, 16, 'semibold', colors.label)}
      {renderLine(detail, 13, 'regular', colors.secondaryLabel)}
    </VStack>
  );

  return {
    banner: (
      <VStack spacing={12} modifiers={bannerModifiers}>
        <HStack spacing={12}>
          {renderIcon(22)}
          {texts}
          <Spacer />
          {renderTimer(30, 'light')}
        </HStack>
        {buttonRow}
      </VStack>
    ),
    bannerSmall: (
      <HStack spacing={8} modifiers={bannerModifiers}>
        {renderIcon(18)}
        <Spacer />
        {renderTimer(24, 'light')}
      </HStack>
    ),
    compactLeading: renderIcon(16),
    compactTrailing: renderTimer(14, 'semibold'),
    minimal: renderIcon(14),
    expandedLeading: renderIcon(24),
    expandedTrailing: renderTimer(24, 'light'),
    expandedCenter: texts,
    expandedBottom: buttonRow,
  };
}

export const recordingActivity = createLiveActivity('RecordingActivity', RecordingActivity);
