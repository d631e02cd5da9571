import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Avatar } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { ROLES } from '@/constants/labels';
import type { Member } from '@/types';

import { ROLE_DESCRIPTIONS } from './roleDescriptions';

export function MemberCard({ member }: { member: Member }): ReactElement {
  return (
    <Card>
      <Row>
        <Avatar name={member.name} size={56} />
        <Column fill gap="none">
          <Text variant="figure" numberOfLines={2}>
            {member.name}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {member.email}
          </Text>
        </Column>
      </Row>
      <Row gap="sm">
        {member.active ? <Badge {...ROLES[member.role]} /> : <Badge label="Left the team" tone="neutral" />}
        <Column fill>
          <Text variant="caption" tone="secondary">
            {member.active ? ROLE_DESCRIPTIONS[member.role] : 'No access to the boutique'}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
