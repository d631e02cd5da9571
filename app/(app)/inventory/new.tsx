import { NewItemScreen } from '@/components/inventory/ItemFormScreen';
import { requirePermission } from '@/components/layout/requirePermission';

export default requirePermission(NewItemScreen, 'inventory.add');
