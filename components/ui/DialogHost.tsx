import { type ReactElement, use, useEffect, useId } from 'react';
import { StyleSheet } from 'react-native';

import { DialogStateContext, useDialogActions } from '@/contexts/DialogContext';
import { spacing } from '@/theme/tokens';

import { Button } from './Button';
import { runAfterSheetCloses, SheetFrame } from './SheetFrame';
import { Text } from './Text';

/** Renders the open confirmation, if this is the topmost host. The root and every sheet have one. */
export function DialogHost(): ReactElement | null {
  const hostId = useId();
  const { registerHost } = useDialogActions();
  const { request, topHostId } = use(DialogStateContext);
  useEffect(() => registerHost(hostId), [registerHost, hostId]);
  if (!request || topHostId !== hostId) return null;

  const answer = (isConfirmed: boolean) => {
    request.close();
    runAfterSheetCloses(() => request.resolve(isConfirmed));
  };
  return (
    <SheetFrame
      title={request.title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => answer(true)}
          />
          <Button label={request.cancelLabel ?? 'Cancel'} variant="outline" onPress={() => answer(false)} />
        </>
      }
    >
      <Text tone="secondary" style={styles.message}>
        {request.message}
      </Text>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
