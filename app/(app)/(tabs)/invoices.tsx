import { InvoicesScreen } from '@/components/invoices/InvoicesScreen';
import { requirePermission } from '@/components/layout/requirePermission';

export default requirePermission(InvoicesScreen, 'invoices.read');
