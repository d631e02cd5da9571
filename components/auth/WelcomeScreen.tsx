import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { MenuRow } from '@/components/more/MenuRow';
import { DeleteAccountSheet } from '@/components/settings/DeleteAccountSheet';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { useSignOut } from '@/hooks/useSignOut';
import { useAppSelector } from '@/hooks/useStore';
import { getFirstName } from '@/utils/text';

import { AuthPage } from './AuthPage';
import { JoinSheet } from './JoinSheet';
import { OrphanedEntriesPage } from './OrphanedEntriesPage';

/** The first screen of a signed-in user without a boutique. */
export function WelcomeScreen(): ReactElement | null {
  const user = useAppSelector((state) => state.session.identity?.user);
  const orphanedEntries = useAppSelector((state) => state.queue.orphanedEntries);
  const signOut = useSignOut();
  const [openSheet, setOpenSheet] = useState<'join' | 'deleteAccount' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  if (!user) return null;
  if (orphanedEntries.length > 0) return <OrphanedEntriesPage entries={orphanedEntries} />;
  return (
    <AuthPage
      title={`Hello, ${getFirstName(user.name)}`}
      message={`You’re signed in as ${user.email}, and aren’t part of a boutique right now.`}
    >
      <RowsCard>
        <MenuRow
          icon="storefront-outline"
          tone="brand"
          label="Create a boutique"
          description="Start your own, as its owner"
          onPress={() => router.push('/create-boutique')}
        />
        <MenuRow
          icon="key-outline"
          tone="teal"
          label="I have an invite"
          description="Join a team with your code"
          onPress={() => setOpenSheet('join')}
        />
      </RowsCard>
      <Row gap="sm">
        <Button fill label="Sign out" variant="outline" onPress={signOut} />
        <Button fill label="Delete account" variant="dangerTinted" onPress={() => setOpenSheet('deleteAccount')} />
      </Row>
      {openSheet === 'join' && <JoinSheet email={user.email} onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </AuthPage>
  );
}
