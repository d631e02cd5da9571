import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowsCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { listOptions, ROLES } from '@/constants/labels';
import { sizes, spacing } from '@/theme/tokens';
import type { Role } from '@/types';

import { ROLE_DESCRIPTIONS } from './roleDescriptions';

export function RolePicker({ value, onChange }: { value: Role | null; onChange(role: Role): void }): ReactElement {
  return (
    <View role="radiogroup" aria-label="Role">
      <RowsCard>
        {listOptions(ROLES).map(({ value: role, label }) => {
          const isSelected = role === value;
          return (
            <Touchable
              key={role}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(role)}
              style={styles.row}
            >
              <Icon
                name={isSelected ? 'radio-button-on' : 'radio-button-off'}
                tone={isSelected ? 'brand' : 'neutral'}
                size={22}
              />
              <Column fill gap="none">
                <Text variant="strong" tone={isSelected ? 'brand' : undefined}>
                  {label}
                </Text>
                <Text variant="caption" tone="secondary">
                  {ROLE_DESCRIPTIONS[role]}
                </Text>
              </Column>
            </Touchable>
          );
        })}
      </RowsCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
