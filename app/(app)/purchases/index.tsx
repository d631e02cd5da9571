import { requirePermission } from '@/components/layout/requirePermission';
import { PurchasesScreen } from '@/components/purchases/PurchasesScreen';

export default requirePermission(PurchasesScreen, 'purchases.read');
