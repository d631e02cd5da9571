/** Order lines as the order form holds them, and the stock that they need. */
import { Big } from 'big.js';

import { DEFAULT_GST_RATE, STITCHING_SAC } from '@/constants/gst';
import type { Boutique, Item, Order, OrderLine, Schemas } from '@/types';

import { sumDecimals } from './numbers';

export type EditedLine = Required<Schemas['OrderLineInput']>;

/** Gives equal lines equal JSON, whether they come from the server, the queue or the form. */
export function normalizeLine(line: OrderLine): EditedLine {
  return {
    kind: line.kind,
    itemId: line.itemId ?? null,
    description: line.description,
    qty: new Big(line.qty).toFixed(3),
    unit: line.unit,
    unitPrice: new Big(line.unitPrice ?? 0).toFixed(2),
    hsnSac: line.hsnSac ?? '',
    gstRate: line.gstRate ?? 0,
    clientSupplied: line.clientSupplied,
  };
}

export function buildServiceLine(boutique: Pick<Boutique, 'gstin'>, description = ''): EditedLine {
  const tax = boutique.gstin ? { hsnSac: STITCHING_SAC, gstRate: DEFAULT_GST_RATE } : {};
  return normalizeLine({ kind: 'service', description, qty: '1', unit: 'pc', clientSupplied: false, ...tax });
}

export function buildItemLine(item: Item): EditedLine {
  const { id: itemId, name: description, sellPrice: unitPrice, unit, hsnSac, gstRate } = item;
  const itemFields = { itemId, description, unitPrice, unit, hsnSac, gstRate };
  return normalizeLine({ kind: 'item', qty: '1', clientSupplied: false, ...itemFields });
}

/** Returns the id of the item whose stock the line takes, if it takes any. */
function getStockItemId(line: OrderLine): string | null {
  return line.clientSupplied ? null : (line.itemId ?? null);
}

export function sumStockQuantity(lines: readonly OrderLine[], itemId: string): Big {
  return sumDecimals(lines.filter((line) => getStockItemId(line) === itemId).map((line) => line.qty));
}

/** Returns the lines that the order has reserved stock for. */
export function listHeldLines(order: Order | undefined): OrderLine[] {
  return order && order.status !== 'draft' ? order.lines : [];
}

/** Whether reserving `lines` takes more of any item than `heldLines` already hold. */
export function needsMoreStock(lines: readonly OrderLine[], heldLines: readonly OrderLine[]): boolean {
  return lines
    .map(getStockItemId)
    .some((itemId) => itemId && sumStockQuantity(lines, itemId).gt(sumStockQuantity(heldLines, itemId)));
}

export interface ItemStock {
  item: Item;
  /** What one order may take: the item's available quantity plus what that order holds. */
  availableQty: Big;
}

export interface LineShortfall extends ItemStock {
  missingQty: Big;
  /** The last line that takes the item. */
  lineIndex: number;
}

export type FindStock = (itemId: string) => ItemStock | undefined;

/** Returns one shortfall for each item whose lines sum to more than is available. */
export function findShortfalls(lines: readonly OrderLine[], findStock: FindStock): LineShortfall[] {
  const itemIds = lines.map(getStockItemId);
  return itemIds.flatMap((itemId, lineIndex) => {
    const stock = itemId && itemIds.lastIndexOf(itemId) === lineIndex && findStock(itemId);
    if (!stock) return [];
    const missingQty = sumStockQuantity(lines, itemId).minus(stock.availableQty);
    return missingQty.gt(0) ? [{ ...stock, missingQty, lineIndex }] : [];
  });
}

/** Shares the available quantity among the item's lines from the first on, and drops a line that gets none. */
export function fitLinesToStock(lines: readonly EditedLine[], { item, availableQty }: ItemStock): EditedLine[] {
  let remainingQty = availableQty;
  return lines.flatMap((line) => {
    if (getStockItemId(line) !== item.id) return [line];
    const qty = remainingQty.lt(line.qty) ? remainingQty : new Big(line.qty);
    remainingQty = remainingQty.minus(qty);
    return qty.gt(0) ? [{ ...line, qty: qty.toFixed(3) }] : [];
  });
}
