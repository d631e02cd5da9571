import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useRefreshControl } from '@/components/layout/Screen';
import { CardSegment } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { RecyclingList } from '@/components/ui/RecyclingList';
import { Text } from '@/components/ui/Text';
import { STAGES } from '@/constants/labels';
import type { BoardOrder } from '@/store/selectors/board';
import { spacing } from '@/theme/tokens';
import type { Stage } from '@/types';
import { formatCount } from '@/utils/numbers';

import { BoardRow } from './BoardRow';

type BoardItem =
  | { type: 'heading'; key: Stage; orderCount: number }
  | { type: 'order'; key: string; row: BoardOrder; isFirst: boolean; isLast: boolean };

interface BoardListProps {
  sections: { stage: Stage; rows: BoardOrder[] }[];
  empty: ReactElement;
  onPressRow(row: BoardOrder): void;
}

function listItems({ stage, rows }: BoardListProps['sections'][number]): BoardItem[] {
  if (rows.length === 0) return [];
  return [
    { type: 'heading', key: stage, orderCount: rows.length },
    ...rows.map((row, index): BoardItem => ({
      type: 'order',
      key: row.order.id,
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
  ];
}

function StageHeading({ stage, orderCount }: { stage: Stage; orderCount: number }): ReactElement {
  const { label, icon, tone } = STAGES[stage];
  return (
    <Row gap="sm" style={styles.heading}>
      <IconTile icon={icon} tone={tone} size={30} />
      <Text role="heading" variant="heading" style={styles.title}>
        {label}
      </Text>
      <Text variant="label" tone="secondary">
        {formatCount(orderCount, 'order')}
      </Text>
    </Row>
  );
}

export function BoardList({ sections, empty, onPressRow }: BoardListProps): ReactElement {
  const renderItem = ({ item }: { item: BoardItem }) =>
    item.type === 'heading' ? (
      <StageHeading stage={item.key} orderCount={item.orderCount} />
    ) : (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <BoardRow row={item.row} onPress={() => onPressRow(item.row)} />
      </CardSegment>
    );

  return (
    <RecyclingList
      data={sections.flatMap(listItems)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListEmptyComponent={empty}
      refreshControl={useRefreshControl()}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -spacing.sm },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  heading: { paddingTop: spacing.md, paddingBottom: 10 },
  title: { flex: 1 },
});
