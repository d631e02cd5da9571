import { requirePermission } from '@/components/layout/requirePermission';
import { OrdersScreen } from '@/components/orders/OrdersScreen';

export default requirePermission(OrdersScreen, 'orders.read');
