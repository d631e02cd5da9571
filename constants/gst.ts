import type { GstRate, StateCode } from '@/types';

const GST_RATES: readonly GstRate[] = [0, 5, 12, 18, 28];
export const GST_RATE_OPTIONS = GST_RATES.map((value) => ({ value, label: `${value}%` }));

/** The SAC and rate that a registered boutique's new service lines start with. */
export const STITCHING_SAC = '998822';
export const DEFAULT_GST_RATE: GstRate = 5;

export const UNREGISTERED_GST_MESSAGE = 'Your boutique has no GSTIN. Only a registered shop may charge GST.';

/** Union territories without a legislature, where SGST is labelled UTGST. */
export const UTGST_STATE_CODES: readonly StateCode[] = ['04', '26', '31', '35', '38', '97'];

export const STATE_NAMES: Record<StateCode, string> = {
  '01': 'Jammu and Kashmir',
  '02': 'Himachal Pradesh',
  '03': 'Punjab',
  '04': 'Chandigarh',
  '05': 'Uttarakhand',
  '06': 'Haryana',
  '07': 'Delhi',
  '08': 'Rajasthan',
  '09': 'Uttar Pradesh',
  '10': 'Bihar',
  '11': 'Sikkim',
  '12': 'Arunachal Pradesh',
  '13': 'Nagaland',
  '14': 'Manipur',
  '15': 'Mizoram',
  '16': 'Tripura',
  '17': 'Meghalaya',
  '18': 'Assam',
  '19': 'West Bengal',
  '20': 'Jharkhand',
  '21': 'Odisha',
  '22': 'Chhattisgarh',
  '23': 'Madhya Pradesh',
  '24': 'Gujarat',
  '26': 'Dadra and Nagar Haveli and Daman and Diu',
  '27': 'Maharashtra',
  '29': 'Karnataka',
  '30': 'Goa',
  '31': 'Lakshadweep',
  '32': 'Kerala',
  '33': 'Tamil Nadu',
  '34': 'Puducherry',
  '35': 'Andaman and Nicobar Islands',
  '36': 'Telangana',
  '37': 'Andhra Pradesh',
  '38': 'Ladakh',
  '97': 'Other Territory',
};

export const STATE_OPTIONS = Object.entries(STATE_NAMES)
  .map(([value, label]) => ({ value: value as StateCode, label }))
  .sort((left, right) => (left.label < right.label ? -1 : 1));
