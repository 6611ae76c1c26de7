import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import type { Clip } from '../../../clips/Clip';
import { useRuntime } from '../../../RuntimeContext';
import { TEXT_STYLES } from '../../../theme/tokens';
import { createStylesHook, useColors } from '../../../theme/useColors';
import { UnsavedTextBanner } from '../UnsavedTextBanner';
import { useAutosavedText } from '../useAutosavedText';

type Props = { clip: Clip; fillsParent: boolean; onEditingChange: (isEditing: boolean) => void };

export function NotesField({ clip, fillsParent, onEditingChange }: Props) {
  const { t } = useTranslation('clipDetail');
  const { clips } = useRuntime();
  const colors = useColors();
  const styles = useStyles();
  const [isEditing, setIsEditing] = useState(false);
  const { text, hasFailed, changeText, flushText } = useAutosavedText({
    storedText: clip.notes,
    isEditing,
    saveText: (notes) => clips.updateClip(clip.id, { notes }),
  });

  function changeEditing(hasFocus: boolean): void {
    setIsEditing(hasFocus);
    onEditingChange(hasFocus);
    void flushText();
  }

  return (
    <>
      <TextInput
        multiline
        aria-label={t('notes.label')}
        placeholder={t('notes.placeholder')}
        placeholderTextColor={colors.secondaryLabelColor}
        value={text}
        scrollEnabled={fillsParent}
        onChangeText={changeText}
        onFocus={() => changeEditing(true)}
        onBlur={() => changeEditing(false)}
        style={[styles.input, fillsParent && styles.fillingInput]}
      />
      {hasFailed && <UnsavedTextBanner onRetry={flushText} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    ...TEXT_STYLES.callout,
    lineHeight: 21,
    minHeight: 70,
    paddingHorizontal: 16,
    paddingTop: 14,
    paddingBottom: 14,
    borderRadius: 14,
    textAlignVertical: 'top',
    color: colors.primaryLabelColor,
    backgroundColor: colors.timelineSurface,
  },
  fillingInput: { flex: 1 },
}));
