import { requirePermission } from '@/components/layout/requirePermission';
import { MemberScreen } from '@/components/team/MemberScreen';

export default requirePermission(MemberScreen, 'team.manage');
