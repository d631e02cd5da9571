import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/hooks/useClock';
import { useDeviceAction } from '@/hooks/useDeviceAction';
import { useAppDispatch } from '@/hooks/useStore';
import { useIsOnline } from '@/hooks/useSync';
import { sendRequest } from '@/store/sync/requests';
import { flushQueue } from '@/store/sync/synchronize';
import type { CsvExportName, DateRange } from '@/types/reports';
import { describeFailure } from '@/utils/failures';
import { buildExportFileName, formatDateRange } from '@/utils/reports';

const EXPORTS: { name: CsvExportName; label: string; description: string }[] = [
  { name: 'sales-register', label: 'Sales register', description: 'Each invoice by GST rate, for GSTR-1' },
  { name: 'hsn-summary', label: 'HSN summary', description: 'Totals by code, unit and rate' },
  { name: 'payments', label: 'Payments', description: 'With advances and refunds marked' },
  { name: 'purchases', label: 'Purchases', description: 'With vendor GSTIN and bill number' },
  { name: 'clients', label: 'Clients', description: 'Everyone, whatever the dates' },
];

/** It stays open after a share, since an accountant needs several of the files. */
export function ExportSheet({ range, onClose }: { range: DateRange; onClose(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const runDeviceAction = useDeviceAction();
  const isOnline = useIsOnline();
  const today = useToday();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function shareExport(name: CsvExportName): Promise<void> {
    setErrorMessage(null);
    await dispatch(flushQueue());
    const result = await dispatch(sendRequest(({ reports }) => reports.exportCsv(name, range)));
    if (!result.ok) return setErrorMessage(describeFailure(result.failure));
    const file = { bytes: result.value, fileName: buildExportFileName(name, range, today), mimeType: 'text/csv' };
    if (!(await runDeviceAction(({ sharing }) => sharing.shareFile(file)))) {
      setErrorMessage('This phone couldn’t share the file. Try again.');
    }
  }

  return (
    <Sheet title="Export spreadsheets" subtitle={formatDateRange(range)} onClose={onClose}>
      {!isOnline && <Notice tone="warning" icon="cloud-offline-outline" message="Connect to export." />}
      {isOnline && errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Column gap="none">
        {EXPORTS.map(({ name, label, description }) => (
          <ListRow
            key={name}
            title={label}
            subtitle={description}
            subtitleLineCount={2}
            trailing={
              <Button
                compact
                label="Share"
                accessibilityLabel={`Share ${label}`}
                icon="share-outline"
                variant="tinted"
                disabled={!isOnline}
                onPress={() => shareExport(name)}
              />
            }
          />
        ))}
      </Column>
    </Sheet>
  );
}
