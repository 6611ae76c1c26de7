import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ICONS, type IconSymbol } from '../../components/icons';
import { TAB_LIST_ROLE } from '../../components/tabListRole';
import { Touchable } from '../../components/Touchable';
import type { EditTool } from '../../editing/editTools';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useColors';

const TOOL_ICONS: Record<EditTool, IconSymbol> = {
  trim: { ios: 'crop', android: 'crop' },
  cut: ICONS.edit,
  fade: {
    ios: 'point.topleft.down.curvedto.point.bottomright.up',
    android: 'signal_cellular_null',
  },
  volume: { ios: 'speaker.wave.2', android: 'volume_up' },
  speed: { ios: 'speedometer', android: 'speed' },
  cleanup: ICONS.assistant,
  join: { ios: 'link.badge.plus', android: 'add_link' },
  extractAudio: ICONS.waveform,
};

type Props = {
  tools: readonly EditTool[];
  selectedTool: EditTool;
  appliedTools: readonly EditTool[];
  invalidTools: readonly EditTool[];
  onSelect: (tool: EditTool) => void;
};

export function ToolStrip({ tools, selectedTool, appliedTools, invalidTools, onSelect }: Props) {
  const { t } = useTranslation('editor');
  const styles = useStyles();

  function renderTool(tool: EditTool) {
    const name = t(`tools.${tool}`);
    const isSelected = tool === selectedTool;
    const isApplied = appliedTools.includes(tool);
    const isInvalid = invalidTools.includes(tool);
    const isTinted = isSelected || isApplied;
    const appliedLabel = isApplied ? t('appliedTool', { tool: name }) : name;
    return (
      <Touchable
        key={tool}
        role="tab"
        haptic="selection"
        aria-selected={isSelected}
        aria-label={isInvalid ? t('invalidTool', { tool: name }) : appliedLabel}
        onPress={() => onSelect(tool)}
        style={[styles.tool, isSelected && styles.selectedTool]}
      >
        <View>
          <Icon symbol={TOOL_ICONS[tool]} color={isTinted ? 'tintColor' : 'primaryLabelColor'} />
          {(isApplied || isInvalid) && (
            <View style={[styles.badge, isInvalid && styles.invalidBadge]} />
          )}
        </View>
        <AppText variant="toolLabel" color={isTinted ? 'tintLabelColor' : 'secondaryLabelColor'}>
          {name}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        {...TAB_LIST_ROLE}
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tools}
      >
        {tools.map(renderTool)}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  strip: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.dividerColor,
  },
  tools: { flexGrow: 1, paddingHorizontal: 4, paddingVertical: 4 },
  tool: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: 48,
    paddingHorizontal: 3,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  selectedTool: { backgroundColor: colors.tintFill },
  badge: {
    position: 'absolute',
    top: -1,
    right: -7,
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.tintColor,
  },
  invalidBadge: { transform: [{ scale: 1.4 }], backgroundColor: colors.destructiveColor },
}));
