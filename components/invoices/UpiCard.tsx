import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useSavedResponse } from '@/hooks/useSavedResponse';
import { useAppDispatch } from '@/hooks/useStore';
import { useIsOnline } from '@/hooks/useSync';
import { synchronize } from '@/store/sync/synchronize';
import { radius } from '@/theme/tokens';
import type { Invoice } from '@/types';
import { isUpiRequestCurrent } from '@/utils/invoices';
import { formatRupees } from '@/utils/numbers';

const QR_SIZE = 132;

/** Shows a QR code only if it requests the balance on screen. It fetches on mount, so key it by the invoice's revision. */
export function UpiCard({ invoice, upiId }: { invoice: Invoice; upiId: string }): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { response, isLoading, refetch } = useSavedResponse(`upi-qr/${invoice.id}`, ({ invoices }) =>
    invoices.getUpiQr(invoice.id),
  );
  const request = response && isUpiRequestCurrent(response.value, upiId, invoice.balance) ? response.value : null;
  const amount = formatRupees(invoice.balance);

  function describeState(): string {
    if (request) return `Scan to pay ${amount}. Record the payment once it arrives.`;
    if (!isOnline) return `Connect to get the QR code for ${amount}.`;
    return isLoading ? 'Getting the QR code…' : 'The QR code isn’t up to date.';
  }

  return (
    <Card>
      <Row>
        {request ? (
          <Image accessibilityLabel={`UPI QR code for ${amount}`} source={request.qrDataUri} style={styles.qrCode} />
        ) : (
          <IconTile icon="qr-code-outline" tone="neutral" size={64} />
        )}
        <Column fill gap="xs">
          <Text variant="heading">Pay by UPI</Text>
          <Text selectable variant="label" tone="brand">
            {upiId}
          </Text>
          <Text variant="caption" tone="secondary">
            {describeState()}
          </Text>
          {!request && isOnline && !isLoading && (
            <TextButton label="Refresh" onPress={() => void dispatch(synchronize()).then(refetch)} />
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ qrCode: { width: QR_SIZE, height: QR_SIZE, borderRadius: radius.control } });
