import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme/tokens';

import { Column } from './Flex';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  titleTone?: Tone;
  titleLineCount?: number;
  /** A string, or `Text` spans. */
  subtitle?: ReactNode;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** A row that can be tapped shows a chevron when this is undefined. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  titleTone,
  titleLineCount = 2,
  subtitle,
  subtitleLineCount = 1,
  leading,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <Column fill gap="none">
        <Text variant="strong" tone={titleTone} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, paddingVertical: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
