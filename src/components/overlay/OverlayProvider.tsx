import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { Toast, type ToastContent } from './Toast';
import { OverlayContext, type OverlayHost } from './useOverlay';

interface SheetState {
  id: number;
  content: ReactNode;
  /** False while the sheet slides out. */
  isOpen: boolean;
}

/** Draws the toast and the bottom sheet above the whole app. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [sheet, setSheet] = useState<SheetState | null>(null);
  const [toast, setToast] = useState<(ToastContent & { id: number }) | null>(null);
  const removeToast = useCallback(() => setToast(null), []);
  const removeClosedSheet = useCallback(
    () => setSheet(current => (current?.isOpen ? current : null)),
    [],
  );

  const host = useMemo((): OverlayHost => {
    let nextId = 1;
    let closeCurrentSheet: (() => void) | undefined;
    return {
      showToast: (message, tone = 'ok') => setToast({ id: nextId++, message, tone }),
      closeSheet: () => closeCurrentSheet?.(),
      showSheet: renderContent =>
        new Promise(resolve => {
          closeCurrentSheet?.();
          Keyboard.dismiss();
          const id = nextId++;
          const close: Parameters<typeof renderContent>[0] = value => {
            setSheet(current => (current?.id === id ? { ...current, isOpen: false } : current));
            resolve(value);
          };
          closeCurrentSheet = close;
          setSheet({ id, content: renderContent(close), isOpen: true });
        }),
    };
  }, []);

  return (
    <OverlayContext value={host}>
      <View aria-hidden={sheet?.isOpen} collapsable={false} style={styles.app}>
        {children}
      </View>
      {sheet && (
        <BottomSheet
          key={sheet.id}
          isOpen={sheet.isOpen}
          onDismiss={host.closeSheet}
          onHidden={removeClosedSheet}
        >
          {sheet.content}
        </BottomSheet>
      )}
      {toast && (
        <Toast key={toast.id} message={toast.message} tone={toast.tone} onHidden={removeToast} />
      )}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
