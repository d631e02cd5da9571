import { requirePermission } from '@/components/layout/requirePermission';
import { BoutiqueDetailsScreen } from '@/components/settings/BoutiqueDetailsScreen';

export default requirePermission(BoutiqueDetailsScreen, 'boutique.manage');
