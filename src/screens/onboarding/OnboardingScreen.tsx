import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { reportWriteFailure } from '../../components/toast/showToast';
import { useAndroidBack } from '../../components/useAndroidBack';
import { useRuntime } from '../../RuntimeContext';

import { ConsentStep } from './ConsentStep';
import { PermissionStep } from './PermissionStep';
import { StepIndicator } from './StepIndicator';

const STEPS = ['consent', 'microphone', 'camera', 'speech'] as const;

export function OnboardingScreen() {
  const { onboarding } = useRuntime();
  const insets = useSafeAreaInsets();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex];

  useAndroidBack(stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined);

  const stepProps = {
    indicator: <StepIndicator stepIndex={stepIndex} stepCount={STEPS.length} />,
    onContinue: () => {
      if (stepIndex < STEPS.length - 1) setStepIndex(stepIndex + 1);
      else void reportWriteFailure(onboarding.completeOnboarding());
    },
  };

  return (
    <View style={[styles.screen, { paddingTop: insets.top + 12, paddingBottom: insets.bottom }]}>
      {step === 'consent' ? (
        <ConsentStep {...stepProps} />
      ) : (
        <PermissionStep key={step} name={step} {...stepProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
