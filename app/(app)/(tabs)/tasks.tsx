import { requirePermission } from '@/components/layout/requirePermission';
import { TasksScreen } from '@/components/production/TasksScreen';

export default requirePermission(TasksScreen, 'tasks.read');
