import type { ReactNode } from 'react';
import { TabScreen } from '../../components/TabScreen';
import { CalendarSection } from './components/CalendarSection';
import { DataSection } from './components/DataSection';
import { GradesSection } from './components/GradesSection';
import { PortalSection } from './components/PortalSection';
import { PreferencesSection } from './components/PreferencesSection';
import { StudySection } from './components/StudySection';

export function SettingsScreen(): ReactNode {
  return (
    <TabScreen title="Settings" subtitle="Your rules and your data">
      <StudySection />
      <GradesSection />
      <PreferencesSection />
      <PortalSection />
      <CalendarSection />
      <DataSection />
    </TabScreen>
  );
}
