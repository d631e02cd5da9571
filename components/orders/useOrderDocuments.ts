import { useShareDocument } from '@/hooks/useShareDocument';
import type { Order } from '@/types';

/** Shares the order's PDFs. The server renders them, so the order must have synced. */
export function useOrderDocuments({ id, number }: Order): {
  shareSlip(): Promise<void>;
  shareJobCard(): Promise<void>;
} {
  const shareDocument = useShareDocument();
  return {
    shareSlip: () =>
      shareDocument({
        key: `slip/${id}`,
        fetchHtml: ({ orders }) => orders.getSlip(id),
        fileName: `Order-${number}-slip.pdf`,
        target: 'shareSheet',
      }),
    shareJobCard: () =>
      shareDocument({
        key: `job-card/${id}`,
        fetchHtml: ({ orders }) => orders.getJobCard(id),
        fileName: `Order-${number}-job-card.pdf`,
        target: 'shareSheet',
      }),
  };
}
