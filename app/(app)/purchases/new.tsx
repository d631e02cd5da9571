import { requirePermission } from '@/components/layout/requirePermission';
import { NewPurchaseScreen } from '@/components/purchases/PurchaseFormScreen';

export default requirePermission(NewPurchaseScreen, 'purchases.write');
