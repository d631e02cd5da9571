import { requirePermission } from '@/components/layout/requirePermission';
import { NewMeasurementScreen } from '@/components/measurements/NewMeasurementScreen';

export default requirePermission(NewMeasurementScreen, 'clients.write');
