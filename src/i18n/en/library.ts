export const library = {
  untitledClip: 'Untitled clip',
  recoveredClip: 'Recovered clip',
  duplicateTitle: '{{title}} copy',
} as const;
