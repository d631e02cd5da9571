import { requirePermission } from '@/components/layout/requirePermission';
import { PurchaseCorrectionScreen } from '@/components/purchases/PurchaseFormScreen';

export default requirePermission(PurchaseCorrectionScreen, 'purchases.write');
