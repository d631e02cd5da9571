import { requirePermission } from '@/components/layout/requirePermission';
import { OrderEditScreen } from '@/components/orderForm/OrderFormScreen';

export default requirePermission(OrderEditScreen, 'orders.write', 'invoices.void');
