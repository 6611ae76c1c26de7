import type { AndroidSymbol, SFSymbol } from 'expo-symbols';

/**
 * `ios` must exist in SF Symbols 4: iOS 16 draws nothing for a newer name. Android's symbol font has
 * outlines only, so a solid icon gives a path in a 24 × 24 box instead.
 */
export type IconSymbol = { ios: SFSymbol } & ({ android: AndroidSymbol } | { solidPath: string });

export const ICONS = {
  add: { ios: 'plus', android: 'add' },
  assistant: { ios: 'wand.and.stars', android: 'auto_fix_high' },
  back: { ios: 'chevron.left', android: 'arrow_back' },
  check: { ios: 'checkmark', android: 'check' },
  checkCircle: { ios: 'checkmark.circle.fill', android: 'check_circle' },
  chevronDown: { ios: 'chevron.down', android: 'keyboard_arrow_down' },
  chevronRight: { ios: 'chevron.right', android: 'chevron_right' },
  close: { ios: 'xmark', android: 'close' },
  delete: { ios: 'trash', android: 'delete' },
  duplicate: { ios: 'plus.square.on.square', android: 'content_copy' },
  edit: { ios: 'scissors', android: 'content_cut' },
  error: { ios: 'exclamationmark.circle.fill', android: 'error' },
  favorite: { ios: 'star', android: 'star' },
  favoriteSolid: {
    ios: 'star.fill',
    solidPath: 'M12 3.6l2.5 5.6 6 .6-4.5 4.1 1.3 5.9L12 16.7l-5.3 3.1L8 13.9 3.5 9.8l6-.6z',
  },
  info: { ios: 'info.circle', android: 'info' },
  lock: {
    ios: 'lock.fill',
    solidPath: 'M6 11h12v9H6zM8.5 11V7.5a3.5 3.5 0 0 1 7 0V11h-.01V7.5a3.49 3.49 0 0 0-6.98 0V11z',
  },
  marker: { ios: 'flag', android: 'flag' },
  markerSolid: { ios: 'flag.fill', solidPath: 'M6 20V5h12l-3 4.5 3 4.5H6z' },
  microphone: { ios: 'mic', android: 'mic' },
  more: { ios: 'ellipsis', android: 'more_horiz' },
  pause: { ios: 'pause.fill', solidPath: 'M6.5 4.5h3v15h-3zM14.5 4.5h3v15h-3z' },
  play: { ios: 'play.fill', solidPath: 'M7 4.5l13 7.5-13 7.5z' },
  rename: { ios: 'pencil', android: 'edit' },
  rewind: { ios: 'clock.arrow.circlepath', android: 'history' },
  save: { ios: 'square.and.arrow.down', android: 'download' },
  search: { ios: 'magnifyingglass', android: 'search' },
  settings: { ios: 'gearshape', android: 'settings' },
  share: { ios: 'square.and.arrow.up', android: 'share' },
  shortcuts: { ios: 'bolt', android: 'bolt' },
  skipBackward: { ios: 'gobackward.10', android: 'replay_10' },
  skipForward: { ios: 'goforward.10', android: 'forward_10' },
  tag: { ios: 'tag', android: 'sell' },
  transcript: { ios: 'text.alignleft', android: 'subject' },
  video: { ios: 'video', android: 'videocam' },
  warning: { ios: 'exclamationmark.triangle.fill', android: 'warning' },
  waveform: { ios: 'waveform', android: 'graphic_eq' },
} satisfies Record<string, IconSymbol>;
