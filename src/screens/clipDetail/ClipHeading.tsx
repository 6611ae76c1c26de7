import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import type { Clip } from '../../clips/Clip';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { formatBytes } from '../../i18n/formatBytes';
import { formatDay, formatTimeOfDay } from '../../i18n/formatDate';
import { formatDuration } from '../../i18n/formatDuration';
import { useRuntime } from '../../RuntimeContext';
import {
  COMPACT_TEXT_SCALE,
  MAXIMUM_TEXT_SCALES,
  SCREEN_PADDING,
  TEXT_STYLES,
} from '../../theme/tokens';
import { createStylesHook, useColors } from '../../theme/useColors';

import { UnsavedTextBanner } from './UnsavedTextBanner';
import { useAutosavedText } from './useAutosavedText';

type Props = {
  clip: Clip;
  lineCount: number;
  isEditing: boolean;
  onEditingChange: (isEditing: boolean) => void;
};

export function ClipHeading({ clip, lineCount, isEditing, onEditingChange }: Props) {
  const { t } = useTranslation('clipDetail');
  const { clips } = useRuntime();
  const colors = useColors();
  const styles = useStyles();
  // A blank title stands for the title from before the edit.
  const [fallbackTitle, setFallbackTitle] = useState(clip.title);
  const { text, hasFailed, changeText, flushText } = useAutosavedText({
    storedText: clip.title,
    isEditing,
    saveText: (title) => clips.updateClip(clip.id, { title: title.trim() || fallbackTitle }),
  });
  const title = text.trim() || fallbackTitle;
  const createdAt = new Date(clip.createdAt);
  if (!isEditing && title !== fallbackTitle) setFallbackTitle(title);

  function finishEditing(): void {
    onEditingChange(false);
    if (text !== title) changeText(title);
    void flushText();
  }

  return (
    <View style={styles.heading}>
      {isEditing ? (
        <TextInput
          autoFocus
          selectTextOnFocus
          aria-label={t('title')}
          value={text}
          placeholder={fallbackTitle}
          placeholderTextColor={colors.secondaryLabelColor}
          returnKeyType="done"
          maxFontSizeMultiplier={MAXIMUM_TEXT_SCALES.title}
          onChangeText={changeText}
          onBlur={finishEditing}
          style={styles.input}
        />
      ) : (
        <Touchable
          aria-label={t('renameTitle', { title })}
          hitSlop={8}
          onPress={() => onEditingChange(true)}
          style={styles.title}
        >
          <AppText variant="title" numberOfLines={lineCount}>
            {title}
          </AppText>
        </Touchable>
      )}
      <AppText
        variant="secondary"
        color="secondaryLabelColor"
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
      >
        {t('metadata', {
          day: formatDay(createdAt),
          time: formatTimeOfDay(createdAt),
          duration: formatDuration(clip.durationMs),
          size: formatBytes(clip.sizeBytes),
        })}
      </AppText>
      {hasFailed && <UnsavedTextBanner onRetry={flushText} />}
    </View>
  );
}

const TITLE_HEIGHT = 34;

const useStyles = createStylesHook((colors) => ({
  heading: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 12, gap: 2 },
  title: { minHeight: TITLE_HEIGHT, justifyContent: 'center' },
  input: {
    ...TEXT_STYLES.title,
    minHeight: TITLE_HEIGHT,
    marginHorizontal: -6,
    paddingHorizontal: 6,
    paddingVertical: 0,
    borderRadius: 8,
    color: colors.primaryLabelColor,
    backgroundColor: colors.timelineSurface,
  },
}));
