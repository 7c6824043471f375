import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import logo from '../../../assets/logo.png';
import { Stack } from '../../components/UI/Layout';
import { Row } from '../../components/UI/Row';
import { RowGroup } from '../../components/UI/RowGroup';
import { ScreenBody } from '../../components/UI/ScreenBody';
import { ScreenFrame } from '../../components/UI/ScreenFrame';
import { Text } from '../../components/UI/Text';
import { useDialogs } from '../../state/dialog';

const RESTORE_SOURCES = [
  { value: 'SignIn', label: 'From cloud sync', detail: 'With your account and passphrase' },
  {
    value: 'RestoreBackup',
    label: 'From a backup file',
    detail: 'A JSON file that Leeway exported',
  },
] as const;

export function WelcomeScreen(): ReactNode {
  const navigation = useNavigation();
  const { choose } = useDialogs();

  async function restore(): Promise<void> {
    const screen = await choose({ title: 'Restore', options: RESTORE_SOURCES });
    if (screen) navigation.navigate(screen);
  }

  return (
    <ScreenFrame>
      <ScreenBody>
        <Stack gap={8} style={styles.brand}>
          <Image source={logo} alt="" aria-hidden style={styles.logo} />
          <Text role="heading" variant="hero">
            Leeway
          </Text>
          <Text color="grey" centered>
            Where to be, how many classes you can miss, and where your grades stand.
          </Text>
        </Stack>
        <RowGroup>
          <Row
            icon="create-outline"
            title="Manual"
            detail="Type or paste your timetable. Works at any university."
            onPress={() => navigation.navigate('FirstSemester')}
          />
          <Row
            icon="school-outline"
            tone="secondary"
            title="Connect portal"
            detail="Import subjects, timetable and attendance from Moodle."
            onPress={() => navigation.navigate('PortalConnect')}
          />
          <Row
            icon="calendar-outline"
            tone="green"
            title="Import a calendar"
            detail="From your timetable’s .ics file or link."
            onPress={() => navigation.navigate('CalendarImport')}
          />
          <Row
            icon="cloud-download-outline"
            tone="amber"
            title="Restore"
            detail="From cloud sync or a backup file."
            onPress={restore}
          />
        </RowGroup>
        <Text variant="caption" color="grey" centered>
          No account needed. Your data stays on this phone.
        </Text>
      </ScreenBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  logo: { width: 88, height: 88, borderRadius: 24 },
});
