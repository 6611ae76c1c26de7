import { useCallback, useEffect, useRef, useState } from 'react';

import { reportWriteFailure } from '../../components/toast/showToast';
import { useRuntime } from '../../RuntimeContext';

/** Each write refetches the library, so a burst of keystrokes becomes one write. */
const DEBOUNCE_MS = 300;

type Options = {
  storedText: string;
  isEditing: boolean;
  saveText: (text: string) => Promise<void>;
};

/** Saves text as it is typed, and at the latest on unmount. A failed write keeps the draft. */
export function useAutosavedText({ storedText, isEditing, saveText }: Options) {
  const { appLifecycle } = useRuntime().services;
  const [draft, setDraft] = useState<string | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const [previousStoredText, setPreviousStoredText] = useState(storedText);
  const pendingWriteRef = useRef<(() => Promise<void>) | null>(null);

  // The stored text can also change elsewhere, as when a suggested title is accepted.
  if (storedText !== previousStoredText) {
    setPreviousStoredText(storedText);
    if (!isEditing && !hasFailed) setDraft(null);
  }

  const flushText = useCallback(async () => {
    const writeText = pendingWriteRef.current;
    if (!writeText) return;
    pendingWriteRef.current = null;
    try {
      await writeText();
      setHasFailed(false);
    } catch {
      pendingWriteRef.current ??= writeText;
      setHasFailed(true);
    }
  }, []);

  useEffect(() => {
    const timeout = setTimeout(flushText, DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [draft, flushText]);

  // Android pauses the debounce timer in the background, where the process can be killed.
  useEffect(() => appLifecycle.addStateListener(() => void flushText()), [appLifecycle, flushText]);

  useEffect(
    () => () => {
      if (pendingWriteRef.current) void reportWriteFailure(pendingWriteRef.current());
    },
    [],
  );

  function changeText(text: string): void {
    setDraft(text);
    pendingWriteRef.current = () => saveText(text);
  }

  return { text: draft ?? storedText, hasFailed, changeText, flushText };
}
