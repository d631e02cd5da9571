import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { Avatar } from '@/components/ui/IconTile';
import { EVERYONE_OPTION, OptionSheet } from '@/components/ui/OptionSheet';
import { ROLES } from '@/constants/labels';
import { useDevice } from '@/contexts/ServicesContext';
import { useAppSelector } from '@/hooks/useStore';
import { selectCalendarStaff } from '@/store/selectors/appointments';

interface StaffFilterButtonProps {
  staffId: string | null;
  onChange(staffId: string | null): void;
}

export function StaffFilterButton({ staffId, onChange }: StaffFilterButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const staffOptions = useAppSelector(selectCalendarStaff).map((member) => ({
    value: member.id,
    label: member.name,
    description: member.active ? ROLES[member.role].label : 'Has left the team',
    leading: <Avatar name={member.name} size={40} />,
  }));
  return (
    <>
      <IconButton
        icon="people-outline"
        label="Filter by staff"
        hasDot={staffId !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<string | null>
          title="Whose calendar?"
          options={[EVERYONE_OPTION, ...staffOptions]}
          value={staffId}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function GoToDateButton({ date, onChange }: { date: string; onChange(date: string): void }): ReactElement {
  const { DateTimePicker } = useDevice();
  const [isOpen, setIsOpen] = useState(false);
  const selectDate = (selectedDate: string) => {
    setIsOpen(false);
    onChange(selectedDate);
  };
  return (
    <>
      <IconButton icon="today-outline" label="Go to date" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DateTimePicker
          mode="date"
          label="Date"
          value={date}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
