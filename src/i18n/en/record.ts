export const record = {
  modeLabel: 'Recording mode',
  status: {
    ready: 'Ready',
    starting: 'Starting…',
    recording: 'Recording',
    saving: 'Recording · saving clip',
    interrupted: 'Paused',
    stopped: 'Stopped',
  },
  timerLabel: '{{length}} recorded',
  capacity: 'Keeps the last 15:00',
  stage: {
    ready: {
      title: 'Record now, decide later',
      message: 'The last 15 minutes stay on this phone. Save only the moments worth keeping.',
    },
    stopped: {
      title: 'Anything worth keeping?',
      message: 'Your {{length}} can still be saved. The next recording replaces it.',
    },
    microphoneDenied: {
      title: 'The microphone is off',
      message: 'Allow Aftertake to use the microphone in Settings to record.',
    },
    cameraDenied: {
      title: 'The camera is off',
      message: 'Allow Aftertake to use the camera in Settings, or switch to Audio.',
    },
    cameraUndetermined: {
      title: 'Video needs the camera',
      message: 'Tap Record, then allow the camera.',
    },
    interruptions: {
      call: 'A call took the microphone',
      otherApp: 'Another app took the microphone',
      noSignal: 'The microphone went quiet',
      systemReset: 'The phone’s audio restarted',
      recovered: 'Your recording was recovered',
      storageFull: 'Storage is full',
      background: 'Video paused when you left the app',
      cameraError: 'The camera stopped',
    },
    interruptedMessage: 'Your {{length}} is safe and can still be saved. Tap Record to carry on.',
    storageFullMessage: 'Your {{length}} is safe. Free up space to save it or carry on.',
    emptyInterruptedMessage: 'Nothing was recorded yet. Tap Record to try again.',
  },
  liveWaveform: 'Live sound level',
  overview: { label: 'Save Clip keeps the last {{selected}} of {{buffered}}', now: 'Now' },
  lengths: { label: 'Clip length', custom: 'Custom', customLabel: 'Custom, {{length}}' },
  buttons: {
    start: 'Start recording',
    stop: 'Stop recording',
    resume: 'Resume recording',
    save: 'Save Clip',
    saveDetail: 'last {{length}}',
    saveFromBar: 'Save last {{length}}',
    marker: 'Marker',
    finish: 'Finish',
    rewind: 'Rewind',
    switchCamera: 'Switch camera',
  },
  markerAdded: 'Marker added',
  keepOpen: 'Keep the app open while filming',
  notices: {
    lowStorage: 'Storage is almost full. Free up space to keep saving clips.',
    notificationsDenied:
      'Notifications are off, so the lock screen won’t show Save Clip. Recording still works.',
    hide: 'Hide',
    saveAnyway: 'Save Anyway',
    failedSave: {
      unknown: 'Couldn’t save your {{length}} clip from {{time}}. It’s still here.',
      insufficientStorage:
        'No room for your {{length}} clip from {{time}}. Free up space and retry.',
    },
  },
  dialogs: {
    discard: {
      title: 'Discard this recording?',
      message: 'Anything you haven’t saved as a clip will be erased.',
    },
    discardSave: {
      title: 'Discard this clip?',
      message: 'It hasn’t been saved, and can’t be brought back.',
    },
    partialSave: {
      title: 'Save what’s possible?',
      message:
        'All of the sound is kept. Video that can’t be saved is left out, so this may become an audio clip.',
    },
    switchMode: {
      title: 'Start over in {{mode}}?',
      message: 'Switching erases anything you haven’t saved as a clip.',
      confirm: 'Switch',
    },
    staleBuffer: {
      title: 'Keep your earlier recording?',
      message: 'It was paused more than 15 minutes ago, so a new recording will take its place.',
      save: 'Save the Last {{length}}',
    },
    videoConsent: {
      title: 'Ask before you film',
      message: 'Get permission from everyone you record. In many places it’s the law.',
      confirm: 'I’ll Ask First',
    },
  },
  toasts: {
    saved: 'Clip saved',
    savedDetail: {
      recording: '{{length}} · still recording',
      resuming: '{{length}} · resuming',
      paused: '{{length}} · recording is paused',
      stopped: '{{length}}',
    },
    saveFailed: 'Couldn’t save the clip',
    saveFailedMessage: 'Nothing is lost. You can retry from Record.',
    startFailed: 'Couldn’t start recording',
    reasons: {
      insufficientStorage: 'Not enough storage. Free up space, then try again.',
      requestFailed: 'Check that your phone has free space, then try again.',
      invalidLength: 'Choose a length from 15 seconds to 15 minutes.',
      premiumRequired: 'This needs Aftertake Premium.',
      microphoneUnavailable: 'A call or another app is using the microphone.',
      needsForeground: 'Video needs the app to be open.',
      needsBufferDecision: 'Tap Record to save or discard your earlier recording first.',
      microphone: 'Allow the microphone in Settings.',
      camera: 'Allow the camera in Settings.',
    },
    cameraDenied: 'Video needs the camera',
    notRecording: 'Not recording',
  },
} as const;
