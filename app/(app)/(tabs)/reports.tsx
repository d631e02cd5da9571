import { requirePermission } from '@/components/layout/requirePermission';
import { ReportsScreen } from '@/components/reports/ReportsScreen';

export default requirePermission(ReportsScreen, 'reports.read');
