export const recording = {
  marker: 'Marker',
  resumeMarker: 'Resumed',
} as const;
