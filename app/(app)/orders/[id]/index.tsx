import { requirePermission } from '@/components/layout/requirePermission';
import { OrderDetailScreen } from '@/components/orders/OrderDetailScreen';

export default requirePermission(OrderDetailScreen, 'orders.read');
