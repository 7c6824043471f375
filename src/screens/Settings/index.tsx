import type { ReactNode } from 'react';
import { TabScreen } from '../../components/TabScreen';
import { CalendarSection } from './components/CalendarSection';
import { DataSection } from './components/DataSection';
import { GradesSection } from './components/GradesSection';
import { PortalSection } from './components/PortalSection';
import { PreferencesSection } from './components/PreferencesSection';
import { RemindersSection } from './components/RemindersSection';
import { StudySection } from './components/StudySection';
import { SyncSection } from './components/SyncSection';

export function SettingsScreen(): ReactNode {
  return (
    <TabScreen title="Settings" subtitle="Your rules and your data">
      <StudySection />
      <GradesSection />
      <RemindersSection />
      <PreferencesSection />
      <SyncSection />
      <PortalSection />
      <CalendarSection />
      <DataSection />
    </TabScreen>
  );
}
