import { requirePermission } from '@/components/layout/requirePermission';
import { DeleteBoutiqueScreen } from '@/components/settings/DeleteBoutiqueScreen';

export default requirePermission(DeleteBoutiqueScreen, 'boutique.manage');
