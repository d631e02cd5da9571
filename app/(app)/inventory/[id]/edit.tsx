import { ItemEditScreen } from '@/components/inventory/ItemFormScreen';
import { requirePermission } from '@/components/layout/requirePermission';

export default requirePermission(ItemEditScreen, 'inventory.add');
