import { requirePermission } from '@/components/layout/requirePermission';
import { MeasurementEditScreen } from '@/components/measurements/MeasurementEditScreen';

export default requirePermission(MeasurementEditScreen, 'clients.write');
