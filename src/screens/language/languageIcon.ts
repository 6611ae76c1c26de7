import type { IconSymbol } from '../../components/icons';

export const LANGUAGE_ICON: IconSymbol = { ios: 'globe', android: 'language' };
