import { InvoiceDetailScreen } from '@/components/invoices/InvoiceDetailScreen';
import { requirePermission } from '@/components/layout/requirePermission';

export default requirePermission(InvoiceDetailScreen, 'invoices.read');
