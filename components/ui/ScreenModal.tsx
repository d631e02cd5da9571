import { useIsFocused } from 'expo-router';
import { createContext, type ReactElement, use, useCallback, useEffect, useMemo, useState } from 'react';
import { Modal, type ModalProps, Platform } from 'react-native';

const IOS_DISMISSAL_MS = 100;

/**
 * Call after closing a sheet, to open another sheet or the share sheet, or to close the sheet's parent: iOS drops a
 * presentation or a dismissal that starts during a dismissal.
 */
export function runAfterSheetCloses(callback: () => void): void {
  if (Platform.OS === 'ios') setTimeout(callback, IOS_DISMISSAL_MS);
  else callback();
}

interface ParentModal {
  isPresented: boolean;
  /** Returns the function that unregisters the child. */
  registerChild(): () => void;
}

const ParentModalContext = createContext<ParentModal | null>(null);

/**
 * An edge-to-edge modal that is hidden while its screen lacks focus, as after a tap on a notification.
 *
 * iOS runs one transition at a time, so a nested modal is presented after its parent and hidden before it.
 */
export function ScreenModal({
  children,
  ...props
}: Pick<ModalProps, 'aria-label' | 'children' | 'transparent' | 'onRequestClose'>): ReactElement {
  const parent = use(ParentModalContext);
  const isFocused = useIsFocused();
  const [isPresented, setIsPresented] = useState(false);
  const [childCount, setChildCount] = useState(0);
  const isVisible = childCount > 0 || (isFocused && (parent?.isPresented ?? true));
  if (isPresented && !isVisible) setIsPresented(false);

  const registerWithParent = parent?.registerChild;
  useEffect(() => (isVisible ? registerWithParent?.() : undefined), [isVisible, registerWithParent]);

  const registerChild = useCallback(() => {
    setChildCount((count) => count + 1);
    return () => runAfterSheetCloses(() => setChildCount((count) => count - 1));
  }, []);
  const context = useMemo(() => ({ isPresented, registerChild }), [isPresented, registerChild]);

  return (
    <Modal
      {...props}
      visible={isVisible}
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setIsPresented(true)}
    >
      <ParentModalContext value={context}>{children}</ParentModalContext>
    </Modal>
  );
}
