import type { ReactElement, ReactNode } from 'react';

import { Header, ListCard, Screen, ScreenScroll, SectionTitle, Text } from '@/components';
import { useFacility } from '@/context/FacilityContext';
import { useServices } from '@/context/ServicesContext';
import { SignOutButton } from '@/features/auth/SignOutButton';
import { ReportSettingsSection } from '@/features/reports/ReportSettingsSection';

import { AccountCard } from './components/AccountCard';
import { AppearanceRow } from './components/AppearanceRow';
import { SyncStatusRow } from './components/SyncStatusRow';

/** The Settings tab of a facility. */
export function SettingsScreen(): ReactElement {
  const { permissions } = useFacility();
  return <SettingsLayout>{permissions.canReports && <ReportSettingsSection />}</SettingsLayout>;
}

/** Settings as opened from the facility picker. */
export function AccountSettingsScreen(): ReactElement {
  return <SettingsLayout hasBackButton />;
}

function SettingsLayout({
  hasBackButton,
  children,
}: {
  hasBackButton?: boolean;
  children?: ReactNode;
}): ReactElement {
  const { appVersion } = useServices();
  return (
    <Screen>
      <Header title="Settings" hasBackButton={hasBackButton} />
      <ScreenScroll>
        <AccountCard />
        {children}
        <SectionTitle title="This phone" />
        <ListCard>
          <SyncStatusRow />
          <AppearanceRow />
        </ListCard>
        <SignOutButton />
        <Text variant="caption" className="text-center">
          Latchwalk {appVersion}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
