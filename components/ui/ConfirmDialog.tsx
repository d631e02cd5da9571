import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { ConfirmRequest } from '@/contexts/DialogContext';
import { spacing } from '@/theme/tokens';

import { Button } from './Button';
import { runAfterSheetCloses, SheetFrame } from './SheetFrame';
import { Text } from './Text';

export function ConfirmDialog({ request }: { request: ConfirmRequest }): ReactElement {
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
      <ScrollView contentContainerStyle={styles.message}>
        <Text tone="secondary">{request.message}</Text>
      </ScrollView>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ message: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
