import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useClock';
import { useDeviceAction } from '@/hooks/useDeviceAction';
import { useAppDispatch } from '@/hooks/useStore';
import { useIsOnline } from '@/hooks/useSync';
import { showFailureToast } from '@/services/toasts';
import { sendRequest } from '@/store/sync/requests';
import { flushQueue } from '@/store/sync/synchronize';

/** Downloads the full export and opens the share sheet with it. */
export function ExportCard({ title }: { title: string }): ReactElement {
  const dispatch = useAppDispatch();
  const runDeviceAction = useDeviceAction();
  const isOnline = useIsOnline();
  const fileName = `taanka-export-${useToday()}.zip`;

  async function shareExport(): Promise<void> {
    await dispatch(flushQueue());
    const result = await dispatch(sendRequest(({ reports }) => reports.exportAll()));
    if (!result.ok) return showFailureToast(result.failure);
    await runDeviceAction(({ sharing }) =>
      sharing.shareFile({ bytes: result.value, fileName, mimeType: 'application/zip' }),
    );
  }

  return (
    <Card>
      <Row>
        <IconTile icon="archive-outline" tone="info" />
        <Column fill gap="none">
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone="secondary">
            One ZIP file with every record as spreadsheets, and every sketch. It can take a few minutes.
          </Text>
        </Column>
      </Row>
      <Button
        label={isOnline ? 'Export everything' : 'Connect to export'}
        icon="download-outline"
        variant="tinted"
        disabled={!isOnline}
        onPress={shareExport}
      />
    </Card>
  );
}
