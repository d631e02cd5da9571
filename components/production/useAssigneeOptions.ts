import type { Option } from '@/components/ui/Chips';
import { useAppSelector } from '@/hooks/useStore';
import { selectAssignableMembers } from '@/store/selectors/tasks';

/** The option value that stands for a null `assigneeId`. */
export const NO_ASSIGNEE = 'none';

export function useAssigneeOptions(): Option<string>[] {
  const members = useAppSelector(selectAssignableMembers);
  return [...members.map(({ id, name }) => ({ value: id, label: name })), { value: NO_ASSIGNEE, label: 'Unassigned' }];
}

export function toAssigneeId(optionValue: string): string | null {
  return optionValue === NO_ASSIGNEE ? null : optionValue;
}
