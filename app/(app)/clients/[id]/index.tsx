import { ClientProfileScreen } from '@/components/clients/ClientProfileScreen';
import { requirePermission } from '@/components/layout/requirePermission';

export default requirePermission(ClientProfileScreen, 'clients.read');
