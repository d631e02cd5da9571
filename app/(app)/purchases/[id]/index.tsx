import { requirePermission } from '@/components/layout/requirePermission';
import { PurchaseScreen } from '@/components/purchases/PurchaseScreen';

export default requirePermission(PurchaseScreen, 'purchases.read');
