import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { MODULES } from '@/constants/modules';
import { useMembership } from '@/hooks/useMembership';
import { spacing } from '@/theme/tokens';

export function ModuleTiles(): ReactElement {
  const { permissions } = useMembership().member;
  return (
    <View style={styles.grid}>
      {MODULES.filter(({ permission }) => permissions.includes(permission)).map(({ label, icon, tone, href }) => (
        <View key={label} style={styles.cell}>
          <Card accessibilityLabel={label} onPress={() => router.navigate(href)} style={styles.tile}>
            <IconTile icon={icon} tone={tone} size={38} />
            <Text variant="label" align="center" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  tile: { alignItems: 'center', gap: 6, paddingHorizontal: 0, paddingVertical: 10 },
});
