import type { ReactElement } from 'react';

import { createStylesHook } from '@/contexts/ThemeContext';
import { radius, spacing } from '@/theme/tokens';

import { Button } from './Button';

export interface FabProps {
  label: string;
  onPress(): void;
  disabled?: boolean;
}

/** The room that scrolling content leaves below its last row, so the button never covers it. */
export const FAB_CLEARANCE = 88;

/** A screen's create action, pinned within thumb reach. */
export function Fab({ label, onPress, disabled }: FabProps): ReactElement {
  return <Button label={label} icon="add" disabled={disabled} onPress={onPress} style={useStyles().fab} />;
}

const useStyles = createStylesHook((colors) => ({
  fab: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    boxShadow: `0 8px 20px ${colors.shadow}`,
  },
}));
