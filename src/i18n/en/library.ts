export const library = {
  untitledClip: 'Untitled clip',
  duplicateTitle: '{{title}} copy',
} as const;
