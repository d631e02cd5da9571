import { requirePermission } from '@/components/layout/requirePermission';
import { ProductionScreen } from '@/components/production/ProductionScreen';

export default requirePermission(ProductionScreen, 'tasks.read');
