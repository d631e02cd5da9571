import { Big, type BigSource } from 'big.js';

import { ITEM_CATEGORIES } from '@/constants/labels';
import type { Item, Order } from '@/types';

import { formatRupees, sumDecimals } from './numbers';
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

/** Sums the quantities of the lines that refer to `itemId`. */
export function sumItemQuantity(lines: readonly { itemId: string | null; qty: string }[], itemId: string): Big {
  return sumDecimals(lines.filter((line) => line.itemId === itemId).map((line) => line.qty));
}

export interface Reservation {
  order: Order;
  quantity: Big;
}

/** Returns the orders that reserve the item. Drafts, closed orders and client-supplied lines reserve nothing. */
export function listReservations(orders: readonly Order[], itemId: string): Reservation[] {
  return orders
    .filter((order) => isOrderOpen(order) && order.status !== 'draft')
    .map((order) => {
      const reservingLines = order.lines.filter((line) => !line.clientSupplied);
      return { order, quantity: sumItemQuantity(reservingLines, itemId) };
    })
    .filter(({ quantity }) => quantity.gt(0));
}
