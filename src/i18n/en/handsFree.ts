export const handsFree = {
  replies: {
    started: 'Recording started',
    resumed: 'Recording resumed',
    alreadyRecording: 'Already recording',
    stopped: 'Recording stopped',
    notRecording: 'Not recording',
    added: 'Marker added',
    saved: {
      recording: 'Saved the last {{length}}',
      resuming: 'Saved the last {{length}}',
      paused: 'Saved the last {{length}}. Recording is paused.',
      stopped: 'Saved the last {{length}}. Recording has stopped.',
    },
    failed: 'Couldn’t save the clip. Open Aftertake to try again.',
    requestFailed: 'That didn’t work. Try again.',
    invalidLength: 'Choose a clip length in Aftertake, then try again.',
    insufficientStorage: 'Not enough storage. Free up space, then try again.',
    microphoneUnavailable: 'The microphone isn’t available. Open Aftertake to try again.',
    needsForeground: 'Open Aftertake on your phone to start recording.',
    needsBufferDecision: 'Open Aftertake to save or discard the earlier recording first.',
    premiumRequired: 'This needs Premium. Open Aftertake to learn more.',
    permissionDenied: {
      microphone: 'Allow Aftertake to use the microphone in Settings.',
      camera: 'Allow Aftertake to use the camera in Settings.',
    },
  },
  indicator: {
    states: { recording: 'Recording', stopped: 'Recording stopped' },
    interruptions: {
      call: 'Paused for a call',
      otherApp: 'Paused: microphone in use',
      noSignal: 'Paused: microphone stopped',
      systemReset: 'Paused: audio restarted',
      storageFull: 'Paused: storage is full',
      background: 'Paused: video needs the app open',
      cameraError: 'Paused: camera stopped',
    },
    recordingHint: 'Save a clip when something is worth keeping',
    pausedHint: 'You can still save what was recorded',
    saving: 'Saving clip…',
    clipSaved: 'Saved a {{length}} clip at {{time}}',
    markerAdded: 'Marker added at {{time}}',
    stale: 'Open Aftertake to check on your recording',
    buttons: { save: 'Save Clip · {{length}}', marker: 'Marker', start: 'Resume', stop: 'Stop' },
  },
  help: {
    title: 'Shortcuts',
    heading: 'Keep a moment without opening the app',
    introduction:
      'While Aftertake records, Save Clip saves the last {{length}}. Change the length on Record.',
    siri: {
      title: 'Siri',
      save: '“Save a clip in Aftertake”',
      start: '“Start recording in Aftertake”',
      stop: '“Stop recording in Aftertake”',
      footer:
        'No setup needed. Recording pauses while Siri listens and resumes after Save Clip. Starting opens the app.',
    },
    actionButton: {
      title: 'Action button',
      steps: [
        'Open the Settings app and tap Action Button.',
        'Swipe to Shortcut, then tap Choose a Shortcut.',
        'Tap Aftertake, then Save Clip.',
      ],
      footer:
        'Press and hold the button to save. No Action button? Add Save Clip to a shortcut, then choose it in Settings > Accessibility > Touch > Back Tap.',
    },
    shortcutsApp: {
      title: 'Shortcuts and automations',
      steps: [
        'Open the Shortcuts app and tap +.',
        'Search the actions for Aftertake.',
        'Add Save Clip, Start Recording or Stop Recording.',
      ],
      footer: 'The same actions work in automations, such as tapping an NFC tag.',
    },
    liveActivity: {
      title: 'Lock Screen',
      steps: [
        'Start recording, then lock your phone.',
        'Tap Save Clip, Marker or Stop. When unlocked, touch and hold the Dynamic Island.',
      ],
      footer:
        'The buttons need iOS 17 or later. If nothing appears, turn on Live Activities for Aftertake in the Settings app.',
    },
    appleWatch: {
      title: 'Apple Watch',
      steps: [
        'In the Watch app on your iPhone, install Aftertake under Available Apps.',
        'Open Aftertake on your watch and tap Save Clip.',
      ],
      footer: 'The watch saves your default clip length.',
    },
    assistant: {
      title: 'Google Assistant',
      save: '“Open save clip in Aftertake”',
      start: '“Open start recording in Aftertake”',
      stop: '“Open stop recording in Aftertake”',
      footer:
        'Aftertake asks for one tap to confirm, so that no other app can control the microphone.',
    },
    notification: {
      title: 'Lock screen',
      steps: [
        'Start recording, then lock your phone.',
        'Expand the Aftertake notification and tap Save Clip, Marker or Stop.',
      ],
      footer: 'If nothing appears, allow notifications for Aftertake in the Settings app.',
    },
    tile: {
      title: 'Quick Settings',
      steps: [
        'Swipe down twice from the top of the screen.',
        'Tap the pencil to edit your tiles.',
        'Add the Save Clip tile.',
      ],
      footer: 'The tile lights up while Aftertake records.',
    },
    launcher: {
      title: 'Home screen and routines',
      steps: [
        'Touch and hold the Aftertake icon.',
        'Tap Save Clip, Start Recording or Stop Recording, or drag one to your home screen.',
      ],
      footer: 'Routine and automation apps that offer app shortcuts list them too.',
    },
    wearOs: {
      title: 'Wear OS watch',
      steps: ['Install Aftertake from the Play Store on your watch.', 'Open it and tap Save Clip.'],
      footer: 'The watch saves your default clip length.',
    },
  },
} as const;
