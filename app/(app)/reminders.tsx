import { RemindersScreen } from '@/components/appointments/RemindersScreen';
import { requirePermission } from '@/components/layout/requirePermission';

export default requirePermission(RemindersScreen, 'appointments.write');
