/** The words, icons and tones that stand for the API's enum values. */
import type { Tone } from '@/theme/tokens';
import type { Appointment, Invoice, Item, OrderStatus, Payment, Role, Stage, Task } from '@/types';
import type { IconName } from '@/types/icons';

interface Label {
  label: string;
  tone: Tone;
}

interface IconLabel extends Label {
  icon: IconName;
}

export const ROLES: Record<Role, Label> = {
  owner: { label: 'Owner', tone: 'brand' },
  manager: { label: 'Manager', tone: 'info' },
  frontdesk: { label: 'Front desk', tone: 'teal' },
  tailor: { label: 'Tailor', tone: 'warning' },
  accountant: { label: 'Accountant', tone: 'success' },
};

export const ORDER_STATUSES: Record<OrderStatus, Label> = {
  draft: { label: 'Draft', tone: 'warning' },
  confirmed: { label: 'Confirmed', tone: 'neutral' },
  in_production: { label: 'In production', tone: 'brand' },
  ready: { label: 'Ready', tone: 'success' },
  delivered: { label: 'Delivered', tone: 'teal' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
};

export const STAGE_SEQUENCE: readonly Stage[] = ['sourcing', 'cutting', 'stitching', 'embroidery', 'finishing'];

export const STAGES: Record<Stage, IconLabel> = {
  sourcing: { label: 'Sourcing', tone: 'warning', icon: 'layers-outline' },
  cutting: { label: 'Cutting', tone: 'teal', icon: 'cut-outline' },
  stitching: { label: 'Stitching', tone: 'info', icon: 'shirt-outline' },
  embroidery: { label: 'Embroidery', tone: 'brand', icon: 'flower-outline' },
  finishing: { label: 'Finishing', tone: 'success', icon: 'sparkles-outline' },
};

export const TASK_STATUSES: Record<Task['status'], Label> = {
  todo: { label: 'To do', tone: 'neutral' },
  started: { label: 'Started', tone: 'info' },
  done: { label: 'Done', tone: 'success' },
};

export const INVOICE_STATUSES: Record<Invoice['status'], Label> = {
  unpaid: { label: 'Unpaid', tone: 'danger' },
  partial: { label: 'Part paid', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  void: { label: 'Void', tone: 'neutral' },
};

export const PAYMENT_METHODS: Record<Payment['method'], IconLabel> = {
  cash: { label: 'Cash', tone: 'success', icon: 'cash-outline' },
  upi: { label: 'UPI', tone: 'success', icon: 'phone-portrait-outline' },
  card: { label: 'Card', tone: 'success', icon: 'card-outline' },
  bank: { label: 'Bank', tone: 'success', icon: 'business-outline' },
};

export const APPOINTMENT_TYPES: Record<Appointment['type'], IconLabel> = {
  fitting: { label: 'Fitting', tone: 'info', icon: 'body-outline' },
  trial: { label: 'Trial', tone: 'brand', icon: 'shirt-outline' },
  delivery: { label: 'Delivery', tone: 'success', icon: 'bag-check-outline' },
};

export const APPOINTMENT_STATUSES: Record<Appointment['status'], Label> = {
  scheduled: { label: 'Scheduled', tone: 'info' },
  completed: { label: 'Completed', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  no_show: { label: 'No-show', tone: 'danger' },
};

export const ITEM_CATEGORIES: Record<Item['category'], IconLabel> = {
  fabric: { label: 'Fabric', tone: 'warning', icon: 'layers-outline' },
  trim: { label: 'Trim', tone: 'brand', icon: 'ribbon-outline' },
  readymade: { label: 'Readymade', tone: 'info', icon: 'shirt-outline' },
  other: { label: 'Other', tone: 'teal', icon: 'cube-outline' },
};

/** Turns a label table into the options of a chip group, segmented control or select field. */
export function listOptions<Value extends string>(
  labels: Record<Value, { label: string }>,
): { value: Value; label: string }[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value].label }));
}
