import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { FailureState } from '@/components/ui/MessageState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLoadedRecord } from '@/hooks/useRecord';
import type { ListedResource } from '@/repositories/resourcePaths';
import type { RecordOf } from '@/types';

import { Screen } from './Screen';
import { NotFoundScreen } from './UnavailableScreen';

interface RecordGateProps<Resource extends ListedResource> {
  resource: Resource;
  /** Defaults to the route's `id`. */
  recordId?: string;
  /** The header's title until the record is there. */
  title: string;
  children(record: RecordOf<Resource>): ReactElement;
}

/** Resolves the route's `id` to a record, and shows the loading, failure and not-found states on the way. */
export function RecordGate<Resource extends ListedResource>({
  resource,
  recordId,
  title,
  children,
}: RecordGateProps<Resource>): ReactElement {
  const { id: routeId } = useLocalSearchParams<{ id: string }>();
  const id = recordId ?? routeId;
  const { record, failure, retry } = useLoadedRecord(resource, id);
  if (record) return <Fragment key={id}>{children(record)}</Fragment>;
  if (failure?.status === 404) return <NotFoundScreen />;
  return <Screen title={title}>{failure ? <FailureState failure={failure} onRetry={retry} /> : <Skeleton />}</Screen>;
}
