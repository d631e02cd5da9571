import { requirePermission } from '@/components/layout/requirePermission';
import { NewOrderScreen } from '@/components/orderForm/OrderFormScreen';

export default requirePermission(NewOrderScreen, 'orders.write');
