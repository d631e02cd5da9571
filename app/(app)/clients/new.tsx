import { NewClientScreen } from '@/components/clients/ClientFormScreen';
import { requirePermission } from '@/components/layout/requirePermission';

export default requirePermission(NewClientScreen, 'clients.write');
