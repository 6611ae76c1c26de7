export const assistant = {
  tasks: { title: 'Suggest title', summary: 'Summarize', actionItems: 'Action items' },
  introduction: {
    device: 'The assistant reads the transcript on this phone. Nothing is uploaded.',
    cloud: 'The transcript text is sent to the cloud assistant. Audio never leaves this phone.',
    offline: 'This phone has no built-in assistant. Go online to use the cloud assistant.',
  },
  locked: {
    title: 'The assistant is part of Premium',
    message: 'Get a title, a summary and action items for any clip with speech.',
    action: 'See Premium',
  },
  job: {
    transcribing: 'Transcribing first',
    downloadingModel: 'Downloading the assistant',
    title: 'Thinking of a title',
    summary: 'Summarizing',
    actionItems: 'Looking for action items',
  },
  resultHeading: {
    device: '{{name}} · made on this phone',
    cloud: '{{name}} · made in the cloud',
  },
  results: { title: 'Suggested title', summary: 'Summary', actionItems: 'Action items' },
  loadFailed: 'Couldn’t load the action items.',
  acceptTitle: 'Use title',
  dismissTitle: 'Dismiss',
  noActionItems: 'No action items in this clip',
  failed: {
    title: 'Couldn’t suggest a title',
    summary: 'Couldn’t summarize',
    actionItems: 'Couldn’t list action items',
  },
  errors: {
    locked: 'The assistant is part of Premium.',
    unavailable: 'The assistant is off or not available on this phone. Check Settings.',
    offline: 'You’re offline. Connect to the internet, then try again.',
    timeout: 'The cloud assistant took too long. Try again in a moment.',
    unreachable: 'The cloud assistant couldn’t be reached. Check your connection.',
    refused: 'The cloud assistant turned down the request. Try again later.',
    invalidReply: 'The assistant’s answer couldn’t be used. Try again.',
    modelDownload: 'The assistant didn’t download. Check your connection, then try again.',
    generation:
      'It may not support this clip’s language or subject. Try again with Aftertake open.',
    noSpeech: 'No speech was found in this clip.',
    noTranscript: 'The clip couldn’t be transcribed. The Transcript tab says why.',
    storage: 'Check that your phone has free space, then try again.',
  },
  settings: {
    assistant: 'Assistant',
    cloudFallback: 'Use cloud assistant',
    cloudFooter:
      'Without a built-in assistant, the cloud assistant receives the transcript text. Audio never leaves this phone.',
    noModelFooter: 'This phone has no built-in assistant, so clips show no Assistant tab.',
    noModelCloudFooter:
      'This phone has no built-in assistant. The cloud assistant can stand in: it receives the transcript text, never the audio.',
  },
} as const;
