import { requirePermission } from '@/components/layout/requirePermission';
import { VendorEditScreen } from '@/components/vendors/VendorFormScreen';

export default requirePermission(VendorEditScreen, 'purchases.write');
