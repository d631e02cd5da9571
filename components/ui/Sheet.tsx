import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { OverlayHost } from './OverlayHost';
import { ScrollArea, ScrollAreaBoundary } from './ScrollArea';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

/**
 * A bottom sheet, open while mounted. Its content scrolls, unless it is tall and brings its own list.
 *
 * A sheet that opens over another must be rendered among that sheet's children, or iOS cannot present it. To close both,
 * close the child and then the parent through `runAfterSheetCloses`.
 */
export function Sheet({ children, ...frameProps }: SheetFrameProps): ReactElement {
  return (
    <SheetFrame {...frameProps} overlay={<OverlayHost isInSheet />}>
      {frameProps.isTall ? (
        <ScrollAreaBoundary>{children}</ScrollAreaBoundary>
      ) : (
        <ScrollArea
          keyboardOffset={null}
          paddingTop={spacing.xs}
          paddingBottom={frameProps.footer ? spacing.sm : spacing.lg}
          style={styles.body}
        >
          {children}
        </ScrollArea>
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 0 } });
