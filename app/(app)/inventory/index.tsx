import { InventoryScreen } from '@/components/inventory/InventoryScreen';
import { requirePermission } from '@/components/layout/requirePermission';

export default requirePermission(InventoryScreen, 'inventory.read');
