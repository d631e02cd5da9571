import { requirePermission } from '@/components/layout/requirePermission';
import { VendorScreen } from '@/components/vendors/VendorScreen';

export default requirePermission(VendorScreen, 'purchases.read');
