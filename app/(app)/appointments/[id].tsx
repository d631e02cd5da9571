import { AppointmentScreen } from '@/components/appointments/AppointmentScreen';
import { requirePermission } from '@/components/layout/requirePermission';

export default requirePermission(AppointmentScreen, 'appointments.read');
