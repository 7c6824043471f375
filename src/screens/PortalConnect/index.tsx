import type { ReactNode } from 'react';
import { Button } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { Row } from '../../components/UI/Row';
import { RowGroup } from '../../components/UI/RowGroup';
import { Screen } from '../../components/UI/Screen';
import { Text } from '../../components/UI/Text';
import { Waiting } from '../../components/Waiting';
import { useLoad } from '../../hooks/useLoad';
import { usePortalActions } from '../../state/portal';
import { useSemesters } from '../../state/records';
import type { ScreenProps } from '../../types/navigation';
import { messageFor } from '../../utils/errors';

export function PortalConnectScreen({ navigation }: ScreenProps<'PortalConnect'>): ReactNode {
  const portals = useLoad(usePortalActions().list);
  const hasSemester = useSemesters().length > 0;
  const byHand = {
    label: 'Enter your timetable by hand',
    onPress: () =>
      hasSemester
        ? navigation.popTo('Home', { screen: 'Timetable' })
        : navigation.replace('FirstSemester'),
  };

  function content(): ReactNode {
    if (portals.state === 'loading') return <Waiting message="Looking for portals…" />;
    if (portals.state === 'failed') {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="amber"
          title="Cannot list the portals"
          message={messageFor(portals.error, 'The server’s answer could not be read.')}
        >
          <Button label="Try again" onPress={portals.retry} />
          <Button variant="dashed" {...byHand} />
        </EmptyState>
      );
    }
    if (portals.value.length === 0) {
      return (
        <EmptyState
          icon="school-outline"
          title="No portals yet"
          message="No university’s portal has been added to this server. Everything else in Leeway works without one."
        >
          <Button {...byHand} />
        </EmptyState>
      );
    }
    return (
      <>
        <Text color="grey">
          Leeway imports your subjects, timetable and attendance, and keeps them up to date.
        </Text>
        <RowGroup>
          {portals.value.map((portal) => (
            <Row
              key={portal.id}
              icon="school-outline"
              title={portal.name}
              detail={new URL(portal.url).host}
              onPress={() => navigation.navigate('PortalSignIn', { portal })}
            />
          ))}
        </RowGroup>
        <Text variant="detail" color="grey" centered>
          Is your university not here?
        </Text>
        <Button variant="dashed" {...byHand} />
      </>
    );
  }

  return (
    <Screen title="Connect portal" subtitle="Choose your university">
      {content()}
    </Screen>
  );
}
