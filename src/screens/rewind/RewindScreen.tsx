import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosableSheet } from '../../components/ClosableSheet';
import type { BufferRangeSelector } from '../../recording/BufferRangeSelector';
import { useRuntime } from '../../RuntimeContext';
import { MINIMUM_CLIP_SEC } from '../../settings/clipLength';

import { BufferSelection } from './BufferSelection';
import { ShortBufferState } from './ShortBufferState';

export function RewindScreen() {
  const { t } = useTranslation('rewind');
  const selector = useRangeSelector();
  return (
    <ClosableSheet title={t('title')}>
      {selector ? <BufferSelection selector={selector} /> : <ShortBufferState />}
    </ClosableSheet>
  );
}

/** Opens a selector as soon as the buffer is long enough, and keeps it until the unmount. */
function useRangeSelector(): BufferRangeSelector | null {
  const { recording } = useRuntime();
  const [selector, setSelector] = useState<BufferRangeSelector | null>(null);

  useLayoutEffect(() => {
    let openSelector: BufferRangeSelector | null = null;
    function openWhenLongEnough(): void {
      const { bufferedMs } = recording.liveStore.getState();
      if (openSelector || bufferedMs < MINIMUM_CLIP_SEC * 1000) return;
      openSelector = recording.openRangeSelector();
      setSelector(openSelector);
    }
    openWhenLongEnough();
    const unsubscribe = recording.liveStore.subscribe(openWhenLongEnough);
    return () => {
      unsubscribe();
      openSelector?.closeSelector();
    };
  }, [recording]);

  return selector;
}
