import { ItemScreen } from '@/components/inventory/ItemScreen';
import { requirePermission } from '@/components/layout/requirePermission';

export default requirePermission(ItemScreen, 'inventory.read');
