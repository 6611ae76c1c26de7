export type PlaybackServices = object;
