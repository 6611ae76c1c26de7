import { useState } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Copies a small UI-thread value into React state, only when its content changes. */
export function useMirroredValue<Value>(source: DerivedValue<Value>, initialValue: Value): Value {
  const [value, setValue] = useState(initialValue);
  useAnimatedReaction(
    () => source.get(),
    (current, previous) => {
      if (JSON.stringify(current) !== JSON.stringify(previous)) scheduleOnRN(setValue, current);
    },
  );
  return value;
}
