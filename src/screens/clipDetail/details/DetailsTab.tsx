import { ScrollView, StyleSheet, View } from 'react-native';

import type { Clip } from '../../../clips/Clip';
import { SCREEN_PADDING } from '../../../theme/tokens';

import { ClipOrigin } from './ClipOrigin';
import { ClipTags } from './ClipTags';
import { MarkerList } from './MarkerList';
import { NotesField } from './NotesField';

type Props = {
  clip: Clip;
  isFileMissing: boolean;
  /** The notes then fill the tab, so that the keyboard never covers the caret. */
  isTypingNotes: boolean;
  onNotesEditingChange: (isEditing: boolean) => void;
};

export function DetailsTab({ clip, isFileMissing, isTypingNotes, onNotesEditingChange }: Props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEnabled={!isTypingNotes}
      contentContainerStyle={[styles.content, isTypingNotes && styles.fixedContent]}
    >
      {!isTypingNotes && <ClipTags clip={clip} />}
      <NotesField clip={clip} fillsParent={isTypingNotes} onEditingChange={onNotesEditingChange} />
      {!isTypingNotes && (
        <View style={styles.sections}>
          <MarkerList clip={clip} isFileMissing={isFileMissing} />
          <ClipOrigin clip={clip} />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 12, gap: 12 },
  fixedContent: { flex: 1 },
  sections: { gap: 4 },
});
