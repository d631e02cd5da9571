import type { Order } from '@/types';

export type OrderSheetName =
  'alteration' | 'assign' | 'booking' | 'cancel' | 'deliver' | 'link' | 'message' | 'payment' | 'refund' | 'tailor';

/** The props of a part of the order detail screen that opens one of the screen's sheets. */
export interface OrderPartProps {
  order: Order;
  onOpenSheet(name: OrderSheetName): void;
}

export interface OrderSheetProps {
  order: Order;
  onClose(): void;
}
