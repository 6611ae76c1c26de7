export const rewind = {
  title: 'Rewind',
  states: {
    recording: 'Still recording',
    saving: 'Still recording',
    interrupted: 'Recording paused',
    idle: 'Recording stopped',
  },
  selectionLength: 'Selection, {{length}}',
  timeRange: '{{start}} to {{end}}',
  startMs: 'Selection start',
  endMs: 'Selection end',
  startHere: 'Start Here',
  endHere: 'End Here',
  previousMarker: 'Previous marker',
  nextMarker: 'Next marker',
  save: 'Save Selection',
  overLimit: 'Over {{length}} needs Premium',
  noBuffer: {
    title: 'Nothing to rewind yet',
    message: 'Start recording, then come back to listen and save any part of the last 15 minutes.',
  },
  tooShort: {
    title: 'Just a few more seconds',
    message: 'Rewind opens as soon as {{seconds, number}} seconds are recorded.',
    stoppedTitle: 'Too short to rewind',
    stoppedMessage:
      'Rewind needs {{seconds, number}} seconds of recording. Use Save Clip to keep what you have.',
  },
  backToRecord: 'Back to Record',
} as const;
