import type { Schemas } from './index';

/** The body of each action that the write queue can hold, by resource. */
interface WriteBodies {
  appointments: {
    create: Schemas['AppointmentInput'];
    update: Schemas['AppointmentPatch'];
    'mark-reminded': undefined;
  };
  clients: { create: Schemas['ClientInput']; update: Schemas['ClientPatch'] };
  items: { create: Schemas['ItemInput']; update: Schemas['ItemPatch']; adjust: Schemas['ItemAdjustment'] };
  measurementSets: { create: Schemas['MeasurementSetInput']; update: Schemas['MeasurementSetPatch'] };
  notifications: { read: undefined };
  orders: {
    create: Schemas['OrderInput'];
    update: Schemas['OrderPatch'];
    confirm: undefined;
    deliver: undefined;
    cancel: Schemas['OrderCancel'];
    /** `uri` is a file that `SketchFiles.pick` returned. The queue deletes it with the entry. */
    'add-sketch': { id: string; uri: string };
    'remove-sketch': { url: string };
  };
  payments: { create: Schemas['PaymentInput']; void: Schemas['Reason'] };
  purchases: { create: Schemas['PurchaseInput']; void: Schemas['Reason'] };
  tasks: {
    update: Schemas['TaskPatch'];
    start: undefined;
    complete: undefined;
    skip: undefined;
    reopen: Schemas['TaskReopen'];
  };
  vendors: { create: Schemas['VendorInput']; update: Schemas['VendorPatch'] };
}

export type WritableResource = keyof WriteBodies;

type BodyField<Body> = Body extends undefined ? { body?: undefined } : { body: Body };

export type WriteOf<Resource extends WritableResource> = {
  [Action in keyof WriteBodies[Resource]]: {
    resource: Resource;
    action: Action;
    /** For `create`, a new id from `generateId`. */
    recordId: string;
    /** The idempotency key of a failed entry that this write corrects. */
    replaces?: string;
  } & BodyField<WriteBodies[Resource][Action]>;
}[keyof WriteBodies[Resource]];

export type Write = { [Resource in WritableResource]: WriteOf<Resource> }[WritableResource];
