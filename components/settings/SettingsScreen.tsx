import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/layout/Screen';
import { MenuRow } from '@/components/more/MenuRow';
import { Card, RowsCard } from '@/components/ui/Card';
import type { Option } from '@/components/ui/Chips';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { STATE_NAMES } from '@/constants/gst';
import { useTheme } from '@/contexts/ThemeContext';
import { useToday } from '@/hooks/useClock';
import { useMembership, usePermission } from '@/hooks/useMembership';
import { useSignOut } from '@/hooks/useSignOut';
import type { ThemeChoice } from '@/services/types';
import { previewInvoiceNumber } from '@/utils/invoiceNumbers';
import { formatCount } from '@/utils/numbers';
import { joinParts } from '@/utils/text';

import { ChangePasswordSheet } from './ChangePasswordSheet';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ExportCard } from './ExportCard';
import { InvoicingHeldNotice, NextNumberSheet } from './NextNumberSheet';
import { REMINDER_CHANNELS } from './reminderChannels';

const THEME_OPTIONS: Option<ThemeChoice>[] = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'Same as phone' },
];

export function SettingsScreen(): ReactElement {
  const { member, boutique } = useMembership();
  const canManageBoutique = usePermission('boutique.manage');
  const theme = useTheme();
  const signOut = useSignOut();
  const [openSheet, setOpenSheet] = useState<'nextNumber' | 'password' | 'deleteAccount' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen title="Settings" subtitle={boutique.name}>
      {canManageBoutique && (
        <>
          <InvoicingHeldNotice onConfirm={() => setOpenSheet('nextNumber')} />
          <BoutiqueSection />
        </>
      )}
      <SectionTitle title="Theme" />
      <Card>
        <SegmentedTabs label="Theme" options={THEME_OPTIONS} value={theme.choice} onChange={theme.setChoice} />
      </Card>
      <SectionTitle title="Account" />
      <RowsCard>
        <MenuRow
          icon="lock-closed-outline"
          tone="teal"
          label="Change password"
          onPress={() => setOpenSheet('password')}
        />
        <MenuRow icon="log-out-outline" tone="neutral" label="Sign out" description={member.email} onPress={signOut} />
      </RowsCard>
      <SectionTitle title="Your data" />
      {canManageBoutique && <ExportCard title="Full export" />}
      <RowsCard>
        <MenuRow
          icon="person-remove-outline"
          tone="danger"
          label="Delete account"
          description="Your login, name and email"
          onPress={() => setOpenSheet('deleteAccount')}
        />
        {canManageBoutique && (
          <MenuRow
            icon="trash-outline"
            tone="danger"
            label="Delete boutique"
            description="Every record, for the whole team"
            onPress={() => router.push('/settings/delete-boutique')}
          />
        )}
      </RowsCard>
      {openSheet === 'nextNumber' && <NextNumberSheet onClose={closeSheet} />}
      {openSheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}

function BoutiqueSection(): ReactElement {
  const { boutique } = useMembership();
  const { invoicePrefix = '', nextInvoiceNo = 1, reminderChannel, reminderLeadHours } = boutique;
  const nextNumber = previewInvoiceNumber(invoicePrefix, nextInvoiceNo, useToday());
  return (
    <>
      <SectionTitle title="Boutique" />
      <RowsCard>
        <MenuRow
          icon="storefront-outline"
          tone="brand"
          label="Boutique details"
          description={joinParts(
            STATE_NAMES[boutique.stateCode],
            boutique.gstin,
            !boutique.address && 'No address yet',
          )}
          onPress={() => router.push('/settings/boutique')}
        />
        <MenuRow
          icon="receipt-outline"
          tone="success"
          label="Invoicing"
          description={joinParts(`Next is ${nextNumber}`, boutique.upiId ? 'UPI on' : 'No UPI id yet')}
          onPress={() => router.push('/settings/invoicing')}
        />
        <MenuRow
          icon="alarm-outline"
          tone="warning"
          label="Reminders"
          description={joinParts(
            REMINDER_CHANNELS[reminderChannel].label,
            `${formatCount(reminderLeadHours, 'hour')} before`,
          )}
          onPress={() => router.push('/settings/reminders')}
        />
      </RowsCard>
    </>
  );
}
