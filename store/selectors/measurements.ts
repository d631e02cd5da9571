import { createSelector } from '@reduxjs/toolkit';

import type { MeasurementSet, Order } from '@/types';
import { groupByKey, sortByKey } from '@/utils/collections';
import { isSameGarment } from '@/utils/garments';
import { isOrderOpen } from '@/utils/orders';

import type { RootState } from '../types';
import { selectAll } from './tables';

const selectSetsByClient = createSelector([selectAll.measurementSets], (measurementSets) =>
  groupByKey(measurementSets, (measurementSet) => measurementSet.clientId),
);

/** Returns the client's sets, newest first. */
export const selectClientMeasurementSets: (state: RootState, clientId: string) => MeasurementSet[] = createSelector(
  [(state: RootState, clientId: string) => selectSetsByClient(state).get(clientId)],
  (measurementSets = []) => sortByKey(measurementSets, (measurementSet) => measurementSet.takenAt, 'descending'),
);

/** Returns the client's latest set for a garment, which may be free text such as "Silk blouse". */
export function selectBestMeasurementSet(
  state: RootState,
  clientId: string,
  garmentType: string,
): MeasurementSet | undefined {
  return selectClientMeasurementSets(state, clientId).find((candidate) =>
    isSameGarment(candidate.garmentType, garmentType),
  );
}

/** Returns the set for the same garment that was taken before `measurementSet`. */
export function selectPreviousMeasurementSet(
  state: RootState,
  { clientId, garmentType, takenAt }: MeasurementSet,
): MeasurementSet | undefined {
  return selectClientMeasurementSets(state, clientId).find(
    (candidate) => candidate.takenAt < takenAt && isSameGarment(candidate.garmentType, garmentType),
  );
}

export const selectOpenOrdersUsingSet: (state: RootState, measurementSetId: string) => Order[] = createSelector(
  [selectAll.orders, (_: RootState, measurementSetId: string) => measurementSetId],
  (orders, measurementSetId) =>
    sortByKey(
      orders.filter((order) => order.measurementSetId === measurementSetId && isOrderOpen(order)),
      (order) => order.number,
    ),
);
