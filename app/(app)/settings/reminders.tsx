import { requirePermission } from '@/components/layout/requirePermission';
import { ReminderSettingsScreen } from '@/components/settings/ReminderSettingsScreen';

export default requirePermission(ReminderSettingsScreen, 'boutique.manage');
