import { requirePermission } from '@/components/layout/requirePermission';
import { InvoicingScreen } from '@/components/settings/InvoicingScreen';

export default requirePermission(InvoicingScreen, 'boutique.manage');
