import { Avatar, IconTile } from '@/components/ui/IconTile';
import type { SheetOption } from '@/components/ui/OptionSheet';
import { useAppSelector } from '@/hooks/useStore';
import { selectAssignableMembers } from '@/store/selectors/tasks';

/** The option value that stands for a null `assigneeId`. */
export const NO_ASSIGNEE = 'none';

export function useAssigneeOptions(): SheetOption<string>[] {
  const members = useAppSelector(selectAssignableMembers);
  return [
    ...members.map(({ id, name }) => ({ value: id, label: name, leading: <Avatar name={name} size={40} /> })),
    { value: NO_ASSIGNEE, label: 'Unassigned', leading: <IconTile icon="person-outline" tone="neutral" /> },
  ];
}

export function toAssigneeId(optionValue: string): string | null {
  return optionValue === NO_ASSIGNEE ? null : optionValue;
}
