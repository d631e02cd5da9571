import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Tone } from '@/theme/tokens';
import type { IconName } from '@/types/icons';

interface MenuRowProps {
  icon: IconName;
  tone: Tone;
  label: string;
  description?: string;
  /** Replaces the chevron. */
  badge?: { label: string; tone: Tone } | false;
  onPress(): void;
}

export function MenuRow({ icon, tone, label, description, badge, onPress }: MenuRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={label}
      titleTone={tone === 'danger' ? tone : undefined}
      subtitle={description}
      subtitleLineCount={2}
      trailing={badge ? <Badge {...badge} /> : undefined}
      onPress={onPress}
    />
  );
}
