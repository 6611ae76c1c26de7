export const settings = {
  title: 'Settings',
  recording: {
    title: 'Recording',
    defaultLength: 'Default clip length',
    customLength: 'Custom',
    defaultMode: 'Default mode',
    quality: 'Audio quality',
    shortcuts: 'Shortcuts',
  },
  qualities: { standard: 'Standard', high: 'High' },
  qualitySize: 'About {{size}} a minute',
  storage: {
    title: 'Storage',
    used: '{{size}} used',
    free: '{{size}} free',
    audioBytes: 'Audio {{size}}',
    videoBytes: 'Video {{size}}',
    bufferBytes: 'Buffer {{size}}',
    failed: 'Couldn’t measure storage',
  },
  premium: { title: 'Premium', owned: 'Unlocked', notOwned: 'Free plan' },
  about: { title: 'About', privacy: 'Privacy', version: 'Version' },
  privacy: {
    recordings: {
      title: 'Your recordings',
      text: 'Clips, notes and transcripts are stored on this phone. Aftertake has no account, no ads and no analytics of its own. A clip leaves the app when you share it.',
    },
    buffer: {
      title: 'The last 15 minutes',
      text: 'The microphone is on only after you start recording. Anything older than 15 minutes is erased unless you saved it. What remains after you stop is erased when you discard it or record again.',
    },
    assistant: {
      title: 'Transcripts and assistant',
      text: 'Speech is turned into text on this phone, or not at all. If you turn on the cloud assistant, it receives the text of a transcript when you ask for a title, summary or action items. It never receives audio. On Android, Google’s built-in assistant model reports usage statistics to Google, without your words.',
    },
    backups: {
      title: 'Backups',
      text: 'An iPhone’s own backup includes your saved clips, but never the unsaved buffer. On Android, Aftertake is left out of cloud backups, so share the clips that you want to keep elsewhere.',
    },
    consent: {
      title: 'Other people',
      text: 'Get permission from everyone you record. In many places it’s the law.',
    },
  },
} as const;
