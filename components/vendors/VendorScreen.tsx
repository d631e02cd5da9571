import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListScreen } from '@/components/layout/ListScreen';
import { RecordGate } from '@/components/layout/RecordGate';
import { PurchaseRow } from '@/components/purchases/PurchaseRow';
import { SyncNotice } from '@/components/sync/SyncBadge';
import { ActionTiles } from '@/components/ui/ActionTiles';
import { Card } from '@/components/ui/Card';
import { FigureTile } from '@/components/ui/FigureTile';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Avatar } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useDeviceAction } from '@/hooks/useDeviceAction';
import { usePermission } from '@/hooks/useMembership';
import { useOlderRecords } from '@/hooks/usePages';
import { useAppSelector } from '@/hooks/useStore';
import { selectVendorPurchases } from '@/store/selectors/purchases';
import { selectSyncStatus } from '@/store/selectors/queue';
import type { Vendor } from '@/types';
import { formatDate, getIndiaDate } from '@/utils/dates';
import { formatRupees } from '@/utils/numbers';
import { buildWhatsAppUrl, formatPhone } from '@/utils/phones';

export function VendorScreen(): ReactElement {
  return (
    <RecordGate resource="vendors" title="Vendor">
      {(vendor) => <VendorDetail vendor={vendor} />}
    </RecordGate>
  );
}

function VendorDetail({ vendor }: { vendor: Vendor }): ReactElement {
  const canWrite = usePermission('purchases.write');
  const purchases = useAppSelector((state) => selectVendorPurchases(state, vendor.id));
  const pages = useOlderRecords('purchases', { vendorId: vendor.id });
  const hasPendingPurchase = useAppSelector((state) =>
    purchases.some((purchase) => selectSyncStatus(state, purchase.id) === 'pending'),
  );
  const openEditForm = () => router.push(`/vendors/${vendor.id}/edit`);

  return (
    <ListScreen
      title="Vendor"
      subtitle={`Added ${formatDate(getIndiaDate(vendor.createdAt), 'month')}`}
      actions={canWrite && <IconButton icon="create-outline" label="Edit vendor" onPress={openEditForm} />}
      header={
        <>
          <SyncNotice recordId={vendor.id} />
          <VendorIdentityCard vendor={vendor} canPurchase={canWrite} />
          {vendor.notes ? <Notice tone="brand" icon="document-text-outline" message={vendor.notes} /> : null}
          <Row wrap gap="sm" align="stretch">
            <FigureTile
              icon="wallet-outline"
              tone="brand"
              label="Total spent"
              value={formatRupees(vendor.totalSpent)}
            />
            <FigureTile icon="pricetag-outline" tone="teal" label="Before GST" value={formatRupees(vendor.totalCost)} />
          </Row>
          {hasPendingPurchase && (
            <Text variant="caption" tone="secondary">
              These totals will update when your changes sync.
            </Text>
          )}
          <SectionTitle title="Purchase history" />
        </>
      }
      layout="rows"
      rows={purchases}
      pages={pages}
      renderRow={(purchase) => <PurchaseRow purchase={purchase} hideVendor />}
      empty={
        <Card>
          <Text tone="secondary">
            {pages.failure ? 'No recent purchases on this phone.' : 'Nothing bought from this vendor yet.'}
          </Text>
        </Card>
      }
    />
  );
}

function VendorIdentityCard({ vendor, canPurchase }: { vendor: Vendor; canPurchase: boolean }): ReactElement {
  const runDeviceAction = useDeviceAction();
  const openUrl = (url: string) => void runDeviceAction(({ sharing }) => sharing.openUrl(url));
  const { phone } = vendor;
  return (
    <Card>
      <Row>
        <Avatar name={vendor.name} size={60} />
        <Column fill gap="none">
          <Text role="heading" variant="title">
            {vendor.name}
          </Text>
          <Text tone="secondary">{phone ? formatPhone(phone) : 'No phone number'}</Text>
          {vendor.gstin ? <Text selectable variant="caption" tone="secondary">{`GSTIN ${vendor.gstin}`}</Text> : null}
        </Column>
      </Row>
      <ActionTiles
        actions={[
          phone !== null && { icon: 'call-outline', label: 'Call', onPress: () => openUrl(`tel:${phone}`) },
          phone !== null && {
            icon: 'logo-whatsapp',
            label: 'WhatsApp',
            onPress: () => openUrl(buildWhatsAppUrl(phone)),
          },
          canPurchase && {
            icon: 'add',
            label: 'Purchase',
            isPrimary: true,
            onPress: () => router.push(`/purchases/new?vendorId=${vendor.id}`),
          },
        ]}
      />
    </Card>
  );
}
