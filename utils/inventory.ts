import { Big, type BigSource } from 'big.js';

import { ITEM_CATEGORIES } from '@/constants/labels';
import type { Item, Order, PurchaseLine, StockMove } from '@/types';

import { groupByKey } from './collections';
import { formatRupees, sumDecimals } from './numbers';
import { listHeldLines, sumStockQuantity } from './orderLines';
import { isOrderOpen } from './orders';
import { joinParts } from './text';

export const UNIT_NAMES: Record<Item['unit'], string> = { m: 'metre', pc: 'piece' };

export function isLowOnStock(item: Item): boolean {
  return new Big(item.available).lte(item.lowStockAt);
}

/** Returns available ÷ onHand, or 0 if onHand is not positive. */
export function calculateAvailableFraction(item: Item): number {
  return new Big(item.onHand).gt(0) ? new Big(item.available).div(item.onHand).toNumber() : 0;
}

/** Returns "₹850 a metre". */
export function formatUnitPrice(price: BigSource, unit: Item['unit']): string {
  return `${formatRupees(price)} a ${UNIT_NAMES[unit]}`;
}

/** Returns "Fabric · ₹850 a metre". A zero or hidden price is omitted. */
export function describeItem(item: Item, priceField: 'sellPrice' | 'costPrice' = 'sellPrice'): string {
  const price = new Big(item[priceField] ?? 0);
  return joinParts(ITEM_CATEGORIES[item.category].label, price.gt(0) && formatUnitPrice(price, item.unit));
}

export interface Reservation {
  order: Order;
  quantity: Big;
}

/** Returns the orders that reserve the item. Drafts, closed orders and client-supplied lines reserve nothing. */
export function listReservations(orders: readonly Order[], itemId: string): Reservation[] {
  return orders
    .filter(isOrderOpen)
    .map((order) => ({ order, quantity: sumStockQuantity(listHeldLines(order), itemId) }))
    .filter(({ quantity }) => quantity.gt(0));
}

export interface Removal {
  item: Item;
  quantity: Big;
}

/** Returns the items for which the summed quantity of `lines` exceeds the available quantity. */
export function listRemovalShortfalls(items: readonly Item[], lines: readonly PurchaseLine[]): Removal[] {
  const linesByItem = groupByKey(lines, (line) => line.itemId);
  return items.flatMap((item) => {
    const itemLines = linesByItem.get(item.id);
    const quantity = itemLines && sumDecimals(itemLines.map((line) => line.qty));
    return quantity?.gt(item.available) ? [{ item, quantity }] : [];
  });
}

export type ItemFilter = 'all' | 'low' | Item['category'];

export function filterItems(items: readonly Item[], filter: ItemFilter): readonly Item[] {
  if (filter === 'all') return items;
  return items.filter((item) => (filter === 'low' ? isLowOnStock(item) : item.category === filter));
}

export function describeStockMove({ reason, qty, orderNumber }: StockMove): string {
  const isIncrease = new Big(qty).gt(0);
  const order = orderNumber ? `#${orderNumber}` : 'an order';
  return {
    purchase: isIncrease ? 'Purchased' : 'Purchase voided',
    reserve: `Reserved for ${order}`,
    release: `Released from ${order}`,
    consume: `Used for ${order}`,
    adjust: isIncrease ? 'Added' : 'Removed',
  }[reason];
}
