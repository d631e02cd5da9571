import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStylesHook } from '@/contexts/ThemeContext';
import { radius, spacing } from '@/theme/tokens';

import { Touchable } from './Touchable';

const CARD_PADDING = 14;

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must not contain other buttons. */
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, accessibilityLabel, style }: CardProps): ReactElement {
  const styles = useStyles();
  const props = { 'aria-label': accessibilityLabel, style: [styles.card, styles.padded, style], children };
  return onPress ? <Touchable onPress={onPress} {...props} /> : <View {...props} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of a few rows with dividers between them. A long list uses `CardSegment` in a virtualized list. */
export function RowsCard({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.rows]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a card that is drawn row by row. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, styles.rows, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1, borderRadius: radius.card },
  padded: { padding: CARD_PADDING, gap: spacing.md },
  rows: { paddingHorizontal: CARD_PADDING },
  divider: { height: 1, backgroundColor: colors.border },
  segment: { backgroundColor: colors.surface, borderColor: colors.border, borderLeftWidth: 1, borderRightWidth: 1 },
  firstSegment: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastSegment: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
