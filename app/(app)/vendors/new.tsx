import { requirePermission } from '@/components/layout/requirePermission';
import { NewVendorScreen } from '@/components/vendors/VendorFormScreen';

export default requirePermission(NewVendorScreen, 'purchases.write');
