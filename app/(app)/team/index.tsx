import { requirePermission } from '@/components/layout/requirePermission';
import { TeamScreen } from '@/components/team/TeamScreen';

export default requirePermission(TeamScreen, 'team.manage');
