import type { components, paths } from './api.generated';

export type Paths = paths;
export type Schemas = components['schemas'];

export type Appointment = Schemas['Appointment'];
export type Boutique = Schemas['Boutique'];
export type Client = Schemas['Client'];
export type ErrorBody = Schemas['ErrorBody'];
export type Invite = Schemas['Invite'];
export type Invoice = Schemas['Invoice'];
export type Item = Schemas['Item'];
export type MeasurementSet = Schemas['MeasurementSet'];
export type Member = Schemas['Member'];
export type Notification = Schemas['Notification'];
export type Order = Schemas['Order'];
export type OrderLine = Schemas['OrderLine'];
export type Payment = Schemas['Payment'];
export type Purchase = Schemas['Purchase'];
export type PurchaseLine = Schemas['PurchaseLine'];
export type StockMove = Schemas['StockMove'];
export type SyncPage = Schemas['SyncPage'];
export type Task = Schemas['Task'];
export type Tokens = Schemas['Tokens'];
export type Vendor = Schemas['Vendor'];

export type GstRate = Item['gstRate'];
export type OrderStatus = Order['status'];
export type Permission = Member['permissions'][number];
export type Role = Member['role'];
export type Stage = Task['stage'];
export type StateCode = Boutique['stateCode'];

export type ResourceName = keyof Schemas['SyncRecords'];
export type RecordOf<Name extends ResourceName> = NonNullable<Schemas['SyncRecords'][Name]>[number];
