import { useWindowDimensions } from 'react-native';

const MINIMUM_REGULAR_HEIGHT = 740;

/** True on small phones, where screens use their compact layout. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MINIMUM_REGULAR_HEIGHT;
}
