import type { Client, MeasurementSet } from '@/types';

import { buildIdentifiers, CREATED_AT } from './records';

export function buildMeasurementSet(client: Client, fields: Partial<MeasurementSet> = {}): MeasurementSet {
  return {
    ...buildIdentifiers(),
    clientId: client.id,
    garmentType: 'Blouse',
    takenAt: CREATED_AT,
    unit: 'in',
    values: { bust: 36, waist: 30 },
    notes: '',
    ...fields,
  };
}
