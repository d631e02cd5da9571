import { requirePermission } from '@/components/layout/requirePermission';
import { VendorsScreen } from '@/components/vendors/VendorsScreen';

export default requirePermission(VendorsScreen, 'purchases.read');
