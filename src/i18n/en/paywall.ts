export const paywall = {
  title: 'Aftertake Premium',
  subtitle: 'Pay once. No subscription.',
  features: {
    longClips: { title: 'Clips up to 15 minutes', detail: 'Three times the free length.' },
    video: { title: 'Video', detail: 'Film practice and keep the best attempt.' },
    editor: { title: 'Editor', detail: 'Trim, fade, join and clean up noise.' },
    assistant: {
      title: 'Assistant',
      detail: 'Titles, summaries and action items, on supported phones.',
    },
  },
  loadingPrice: 'Getting the price',
  unlock: 'Unlock for {{price}}',
  purchasing: 'Waiting for the store',
  restore: 'Restore Purchase',
  restoring: 'Restoring',
  tryAgain: 'Try Again',
  continue: 'Continue',
  outcomes: {
    purchased: { title: 'Premium is yours', message: 'Everything is unlocked. Thank you!' },
    restored: { title: 'Premium restored', message: 'Everything is unlocked again.' },
    nothingToRestore: {
      title: 'Nothing to restore',
      message:
        'This store account hasn’t bought Premium. Check that you’re signed in to the right one.',
    },
    pending: {
      title: 'Waiting for approval',
      message: 'Premium unlocks by itself as soon as the purchase is approved.',
    },
    unreachable: {
      title: 'Couldn’t reach the store',
      message: 'Check your connection, then try again.',
    },
    refused: {
      title: 'The store declined the request',
      message: 'Check your store account and payment method, then try again.',
    },
    notStored: {
      title: 'Couldn’t update this phone',
      message: 'Free up some space, then tap Restore Purchase. You won’t be charged again.',
    },
  },
  notice: '{{title}}. {{message}}',
} as const;
