import { ClientEditScreen } from '@/components/clients/ClientFormScreen';
import { requirePermission } from '@/components/layout/requirePermission';

export default requirePermission(ClientEditScreen, 'clients.write');
