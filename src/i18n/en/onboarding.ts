export const onboarding = {
  progress: 'Step {{step, number}} of {{stepCount, number}}',
  consent: {
    title: 'Keep what\njust happened',
    buffer: {
      title: 'Record now, decide later',
      detail: 'Play, talk or practice. Save the good part afterwards.',
    },
    privacy: {
      title: 'Private by design',
      detail: 'Recordings stay on this phone until you share them.',
    },
    permission: {
      title: 'Ask before you record',
      detail: 'Get permission from everyone you record. In many places it’s the law.',
    },
    action: 'I’ll Ask First',
  },
  microphone: {
    title: 'Microphone',
    reason:
      'Aftertake listens only after you tap Record, and keeps just the last 15 minutes unless you save them.',
    granted: 'The microphone is allowed.',
    denied: 'The microphone is off, so you can’t record. You can still import and play files.',
  },
  camera: {
    title: 'Camera',
    reason: 'Film a drill or a run-through, and keep only the attempt that worked.',
    granted: 'The camera is allowed.',
    denied: 'The camera is off, so you can’t film. Audio recording still works.',
  },
  speech: {
    title: 'Speech recognition',
    reason: 'Turn clips into text that you can search. It all happens on this phone.',
    granted: 'Speech recognition is allowed.',
    denied: 'Speech recognition is off, so clips can’t be transcribed. Everything else works.',
  },
  continue: 'Continue',
  skip: 'Not Now',
} as const;
