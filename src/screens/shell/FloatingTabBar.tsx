import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { GlassSurface } from '../../components/GlassSurface';
import { Icon } from '../../components/Icon';
import { ICONS } from '../../components/icons';
import { TAB_LIST_ROLE } from '../../components/tabListRole';
import { Touchable } from '../../components/Touchable';
import { SCREEN_PADDING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useColors';
import { RecordingBar } from '../record/RecordingBar';

const TAB_ICONS = { index: ICONS.microphone, library: ICONS.waveform, settings: ICONS.settings };

export const RECORD_TAB_NAME = 'index';

type Props = BottomTabBarProps & {
  bottomOffset: number;
  onTabsHeightChange: (height: number) => void;
  onRecordingBarHeightChange: (height: number) => void;
};

export function FloatingTabBar(props: Props) {
  const { state, navigation, bottomOffset, onTabsHeightChange, onRecordingBarHeightChange } = props;
  const { t } = useTranslation();
  const styles = useStyles();

  function selectTab({ key, name }: (typeof state.routes)[number]): void {
    // Nested stacks and lists listen to this event to return to their start.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.container, { bottom: bottomOffset }]}>
      {state.routes[state.index].name !== RECORD_TAB_NAME && (
        <View
          onLayout={(event) => onRecordingBarHeightChange(event.nativeEvent.layout.height)}
          style={styles.row}
        >
          <RecordingBar />
        </View>
      )}
      <View
        onLayout={(event) => onTabsHeightChange(event.nativeEvent.layout.height)}
        style={styles.row}
      >
        <GlassSurface {...TAB_LIST_ROLE} style={styles.bar}>
          {state.routes.map((route, index) => {
            const name = route.name as keyof typeof TAB_ICONS;
            const isSelected = index === state.index;
            return (
              <Touchable
                key={route.key}
                role="tab"
                aria-selected={isSelected}
                haptic="selection"
                onPress={() => selectTab(route)}
                style={[styles.tab, isSelected && styles.selectedTab]}
              >
                <Icon
                  symbol={TAB_ICONS[name]}
                  size={25}
                  color={isSelected ? 'tintColor' : 'primaryLabelColor'}
                />
                <AppText
                  variant="toolLabel"
                  color={isSelected ? 'tintLabelColor' : 'primaryLabelColor'}
                >
                  {t(`tabs.${name}`)}
                </AppText>
              </Touchable>
            );
          })}
        </GlassSurface>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: SCREEN_PADDING,
    pointerEvents: 'box-none',
  },
  row: { alignItems: 'center', pointerEvents: 'box-none' },
  bar: { marginTop: 10, padding: 4, borderRadius: 32, flexDirection: 'row' },
  tab: {
    width: 90,
    minHeight: 52,
    borderRadius: 28,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  selectedTab: { backgroundColor: colors.selectedTabFill },
}));
