import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { STAGE_SEQUENCE } from '@/constants/labels';
import { createStylesHook } from '@/contexts/ThemeContext';
import { useAppSelector } from '@/hooks/useStore';
import { selectOrderTasks } from '@/store/selectors/tasks';
import { radius } from '@/theme/tokens';
import type { Order } from '@/types';

const DASH_COUNT = 7;

/** One segment for each stage: filled when done, dashed when active, faint when skipped. */
export function StageBar({ order }: { order: Order }): ReactElement {
  const styles = useStyles();
  const tasks = useAppSelector((state) => selectOrderTasks(state, order.id));
  const isFinished = order.status === 'ready' || order.status === 'delivered';
  return (
    <Row aria-hidden gap="xs">
      {STAGE_SEQUENCE.map((stage) => {
        const task = tasks.find((row) => row.stage === stage);
        const isCurrent = order.status === 'in_production' && stage === order.currentStage;
        const isDone = isFinished || (task?.status === 'done' && !task.isSkipped);
        const isActive = !isDone && (isCurrent || task?.status === 'started');
        return (
          <View
            key={stage}
            style={[styles.segment, isDone && styles.filled, !isDone && task?.isSkipped && styles.skipped]}
          >
            {isActive &&
              Array.from({ length: DASH_COUNT }, (_, index) => (
                <View key={index} style={[styles.dash, styles.filled]} />
              ))}
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  segment: {
    flex: 1,
    height: 5,
    flexDirection: 'row',
    gap: 4,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.input,
  },
  skipped: { backgroundColor: colors.brand, opacity: 0.3 },
  dash: { flex: 1 },
  filled: { backgroundColor: colors.brand },
}));
