import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ScreenFrame } from '@/components/layout/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { MessageState, NoMatchesState } from '@/components/ui/MessageState';
import { EVERYONE_OPTION, OptionSheet } from '@/components/ui/OptionSheet';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { STAGE_SEQUENCE } from '@/constants/labels';
import { usePermission } from '@/hooks/useMembership';
import { useAppSelector } from '@/hooks/useStore';
import { selectBoardOrders } from '@/store/selectors/board';
import { groupByKey } from '@/utils/collections';
import { formatCount } from '@/utils/numbers';

import { BoardList } from './BoardList';
import { BoardTaskSheet } from './BoardTaskSheet';
import { StageCounts } from './StageCounts';
import { NO_ASSIGNEE, useAssigneeOptions } from './useAssigneeOptions';
import { useTaskPolling } from './useTaskPolling';

function EmptyBoard(): ReactElement {
  const canCreate = usePermission('orders.write');
  return (
    <MessageState
      icon="cut-outline"
      title="Nothing in production"
      message="Confirmed orders appear here, stage by stage."
      action={canCreate && { label: 'New order', icon: 'add', onPress: () => router.push('/orders/new') }}
    />
  );
}

export function ProductionScreen(): ReactElement {
  useTaskPolling();
  const params = useLocalSearchParams<{ stage?: string }>();
  const isLive = useAppSelector(({ sync }) => sync.isConnected && sync.failure === null);
  const allRows = useAppSelector(selectBoardOrders);
  const assigneeOptions = useAssigneeOptions();
  const [selectedStage, setSelectedStage] = useState(() => STAGE_SEQUENCE.find((stage) => stage === params.stage));
  const [assigneeValue, setAssigneeValue] = useState<string | null>(null);
  const [isPickingAssignee, setIsPickingAssignee] = useState(false);
  const [openTaskId, setOpenTaskId] = useState<string | null>(null);

  const assigneeFilter = assigneeOptions.find((option) => option.value === assigneeValue);
  const rowsByStage = groupByKey(
    allRows.filter(({ task }) => !assigneeFilter || (task?.assigneeId ?? NO_ASSIGNEE) === assigneeFilter.value),
    (row) => row.stage,
  );
  const hasOrders = allRows.length > 0;

  return (
    <ScreenFrame
      title="Production"
      subtitle={
        <>
          {isLive && (
            <Text variant="caption" tone="success">
              {'● Live · '}
            </Text>
          )}
          {`${formatCount(allRows.length, 'order')} in progress`}
        </>
      }
      actions={
        hasOrders && (
          <IconButton
            icon="funnel-outline"
            label="Filter by assignee"
            hasDot={Boolean(assigneeFilter)}
            onPress={() => setIsPickingAssignee(true)}
          />
        )
      }
      toolbar={
        <>
          <StageCounts
            getCount={(stage) => rowsByStage.get(stage)?.length ?? 0}
            selectedStage={selectedStage}
            onSelect={setSelectedStage}
          />
          {assigneeFilter && (
            <SectionTitle
              title={assigneeFilter.label}
              action={{ label: 'Show everyone', onPress: () => setAssigneeValue(null) }}
            />
          )}
        </>
      }
    >
      <BoardList
        // A new filter starts from the top of the list.
        key={`${selectedStage}/${assigneeValue}`}
        sections={(selectedStage ? [selectedStage] : STAGE_SEQUENCE).map((stage) => ({
          stage,
          rows: rowsByStage.get(stage) ?? [],
        }))}
        empty={hasOrders ? <NoMatchesState message="Try another stage or person." /> : <EmptyBoard />}
        onPressRow={({ order, task }) => (task ? setOpenTaskId(task.id) : router.push(`/orders/${order.id}`))}
      />
      {isPickingAssignee && (
        <OptionSheet<string | null>
          title="Whose work?"
          options={[EVERYONE_OPTION, ...assigneeOptions]}
          value={assigneeValue}
          onSelect={setAssigneeValue}
          onClose={() => setIsPickingAssignee(false)}
        />
      )}
      {openTaskId && <BoardTaskSheet taskId={openTaskId} onClose={() => setOpenTaskId(null)} />}
    </ScreenFrame>
  );
}
