import { Big } from 'big.js';

import type { Boutique, Client, Order } from '@/types';

import { formatDate } from './dates';
import { formatRupees } from './numbers';
import { isOrderUnpaid } from './orderFilters';
import { formatOrderNumber, isOrderInProgress } from './orders';
import { getFirstName } from './text';

/** Returns the messages that are true of the order now, most relevant first. The order must have synced. */
export function buildOrderMessages(
  order: Order,
  client: Client,
  boutique: Boutique,
): { label: string; text: string }[] {
  const subject = `order ${formatOrderNumber(order)} (${order.garmentType})`;
  const balance = formatRupees(order.balance ?? 0);
  const isUnpaid = isOrderUnpaid(order);
  const upiSentence = isUnpaid && boutique.upiId && `You can pay by UPI to ${boutique.upiId}`;

  const buildMessage = (label: string, sentences: (string | false | null | undefined)[]) => ({
    label,
    text: [
      `Hello ${getFirstName(client.name)},`,
      sentences.filter(Boolean).join(' '),
      `See your order here:\n${order.trackingUrl}`,
      boutique.name,
    ].join('\n\n'),
  });

  return [
    isOrderInProgress(order) &&
      buildMessage('Order confirmed', [
        `Thank you! Your ${subject} is confirmed for ${formatDate(order.deadline)}.`,
        new Big(order.paidTotal ?? 0).gt(0) && `We have received ${formatRupees(order.paidTotal ?? 0)}.`,
        isUnpaid && `The balance is ${balance}.`,
      ]),
    order.status === 'ready' &&
      buildMessage('Ready', [
        `Your ${subject} is ready to collect.`,
        isUnpaid && `The balance is ${balance}.`,
        upiSentence,
      ]),
    isUnpaid &&
      buildMessage('Balance due', [`A gentle reminder that ${balance} is due on your ${subject}.`, upiSentence]),
  ].filter((message) => message !== false);
}
