import { ClientsScreen } from '@/components/clients/ClientsScreen';
import { requirePermission } from '@/components/layout/requirePermission';

export default requirePermission(ClientsScreen, 'clients.read');
