import type { ReactElement } from 'react';

import { Screen } from '@/components/layout/Screen';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { useMembership } from '@/hooks/useMembership';
import { heroColors } from '@/theme/tokens';
import { formatDate } from '@/utils/dates';
import { getFirstName } from '@/utils/text';

export function HomeScreen(): ReactElement {
  const { member, boutique } = useMembership();
  return (
    <Screen refresh title={boutique.name} subtitle={formatDate(useToday(), 'long')}>
      <Hero>
        <Text variant="title" color={heroColors.text}>{`Hello, ${getFirstName(member.name)}`}</Text>
      </Hero>
    </Screen>
  );
}
