import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { STAGE_SEQUENCE, STAGES } from '@/constants/labels';
import { createStylesHook, useTheme } from '@/contexts/ThemeContext';
import { usePermission } from '@/hooks/useMembership';
import { useRecord } from '@/hooks/useRecord';
import { useAppSelector } from '@/hooks/useStore';
import { selectOrderTasks } from '@/store/selectors/tasks';
import { radius } from '@/theme/tokens';
import type { Order, Task } from '@/types';
import { isOrderInProgress } from '@/utils/orders';
import { describeTaskStatus, hasOpenAlteration } from '@/utils/tasks';
import { getFirstName } from '@/utils/text';

import { AlterationNotice } from './AlterationNotice';
import { TaskSheet } from './TaskSheet';

const CIRCLE_SIZE = 34;
const DASHES_PER_STAGE = 7;

function StageCircle({ task, order, onPress }: { task: Task; order: Order; onPress(): void }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const assignee = useRecord('members', task.assigneeId);
  const canAssign = usePermission('tasks.assign') && isOrderInProgress(order) && task.status !== 'done';
  const { label, icon } = STAGES[task.stage];
  const isCompleted = task.status === 'done' && !task.isSkipped;
  const isActive = isOrderInProgress(order) && (task.status === 'started' || task.stage === order.currentStage);
  const assigneeCaption = assignee ? getFirstName(assignee.name) : canAssign ? 'Assign' : '–';

  return (
    <Touchable
      aria-label={`${label}: ${describeTaskStatus(task).label}, ${assignee?.name ?? 'unassigned'}`}
      onPress={onPress}
      style={styles.stage}
    >
      <View style={[styles.circle, isActive && styles.activeCircle, isCompleted && styles.completedCircle]}>
        <Icon
          name={isCompleted ? 'checkmark' : task.isSkipped ? 'remove' : icon}
          size={18}
          color={isCompleted ? colors.onBrand : isActive ? colors.brand : colors.textSecondary}
        />
      </View>
      <Text variant="label" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.1} style={styles.caption}>
        {label}
      </Text>
      <Text variant="caption" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.assignee}>
        {task.isSkipped ? 'Skipped' : assigneeCaption}
      </Text>
    </Touchable>
  );
}

/** The order's five stages with its open alteration notes. A tap opens the stage's task. */
export function StageTracker({ order }: { order: Order }): ReactElement | null {
  const styles = useStyles();
  const tasks = useAppSelector((state) => selectOrderTasks(state, order.id));
  const [openTaskId, setOpenTaskId] = useState<string | null>(null);
  const openTask = tasks.find((task) => task.id === openTaskId);

  if (tasks.length === 0) {
    return isOrderInProgress(order) ? (
      <Text variant="caption" tone="secondary">
        The stages will appear once this order has synced.
      </Text>
    ) : null;
  }
  return (
    <Column>
      <Row gap="none" align="flex-start" style={styles.track}>
        {/* iOS cannot draw a dashed border on a single side. */}
        <Row gap="xs" style={styles.thread}>
          {Array.from({ length: DASHES_PER_STAGE * (STAGE_SEQUENCE.length - 1) }, (_, index) => (
            <View key={index} style={styles.dash} />
          ))}
        </Row>
        {tasks.map((task) => (
          <StageCircle key={task.id} task={task} order={order} onPress={() => setOpenTaskId(task.id)} />
        ))}
      </Row>
      {isOrderInProgress(order) &&
        tasks
          .filter(hasOpenAlteration)
          .map((task) => (
            <AlterationNotice key={task.id} task={task} title={`Alteration: ${STAGES[task.stage].label}`} />
          ))}
      {openTask && <TaskSheet task={openTask} order={order} onClose={() => setOpenTaskId(null)} />}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { marginHorizontal: -10 },
  thread: { position: 'absolute', top: CIRCLE_SIZE / 2 - 1, left: '10%', right: '10%' },
  dash: { flex: 1, height: 2, backgroundColor: colors.brand, opacity: 0.35 },
  stage: { flex: 1, alignItems: 'center' },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    marginBottom: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.input,
  },
  activeCircle: { borderWidth: 2, borderColor: colors.brand, backgroundColor: colors.surface },
  completedCircle: { backgroundColor: colors.brand },
  caption: { fontSize: 11, letterSpacing: -0.2 },
  assignee: { fontSize: 11 },
}));
