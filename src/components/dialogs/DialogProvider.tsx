import { createContext, useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAndroidBack } from '../useAndroidBack';

import { DialogOverlay } from './DialogOverlay';

export type RenderDialog<Result> = (closeDialog: (result: Result | null) => void) => ReactNode;

/** Resolves with the value passed to `closeDialog`, or null when the user dismisses the dialog. */
export type ShowDialog = <Result>(renderDialog: RenderDialog<Result>) => Promise<Result | null>;

export const DialogContext = createContext<ShowDialog | null>(null);

type OpenDialog = { id: number; content: ReactNode; dismissDialog: () => void };

/**
 * Shows a stack of dialogs over one route. They are views, not `Modal`s: iOS cannot present a second
 * modal, or the share sheet, while the first is closing.
 */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [dialogs, setDialogs] = useState<OpenDialog[]>([]);
  const nextIdRef = useRef(0);
  const topDialog = dialogs.at(-1);

  const showDialog = useCallback<ShowDialog>(
    (renderDialog) =>
      new Promise((resolve) => {
        const id = nextIdRef.current++;
        const closeDialog: typeof resolve = (result) => {
          setDialogs((openDialogs) => openDialogs.filter((dialog) => dialog.id !== id));
          resolve(result);
        };
        Keyboard.dismiss();
        const dialog = {
          id,
          content: renderDialog(closeDialog),
          dismissDialog: () => closeDialog(null),
        };
        setDialogs((openDialogs) => [...openDialogs, dialog]);
      }),
    [],
  );

  useAndroidBack(topDialog?.dismissDialog);

  return (
    <DialogContext value={showDialog}>
      <View aria-hidden={topDialog !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {dialogs.map((dialog) => (
        <DialogOverlay
          key={dialog.id}
          isCovered={dialog !== topDialog}
          onDismiss={dialog.dismissDialog}
        >
          {dialog.content}
        </DialogOverlay>
      ))}
    </DialogContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
