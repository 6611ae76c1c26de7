import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useRuntime } from '../RuntimeContext';

export function useTranscriptionJob(clipId: string) {
  return useStore(useRuntime().transcription.store, (state) => state.jobs[clipId]);
}

/** Undefined for a job that failed before this launch. */
export function useTranscriptionFailureReason(clipId: string) {
  return useStore(useRuntime().transcription.store, (state) => state.failureReasons[clipId]);
}

export function useSupportedLocales() {
  const { transcriber } = useRuntime().services;
  return useQuery({
    queryKey: ['supportedLocales'],
    queryFn: transcriber.listLocales,
    // The system installs and removes languages by itself.
    staleTime: 0,
  });
}
