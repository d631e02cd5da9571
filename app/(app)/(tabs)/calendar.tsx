import { CalendarScreen } from '@/components/calendar/CalendarScreen';
import { requirePermission } from '@/components/layout/requirePermission';

export default requirePermission(CalendarScreen, 'appointments.read');
