import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PortalNotice } from '../../../components/PortalNotice';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { usePortalStatus } from '../../../state/portal';
import { PortalLinkRows } from './PortalLinkRows';

export function PortalSection(): ReactNode {
  const navigation = useNavigation();
  const link = usePortalStatus((status) => status.link);
  return (
    <Section title="Portal" icon="school" tone="secondary">
      <PortalNotice />
      {link ? (
        <PortalLinkRows link={link} />
      ) : (
        <RowGroup>
          <Row
            icon="link-outline"
            tone="secondary"
            title="Connect portal"
            detail="Import your subjects, timetable and attendance"
            onPress={() => navigation.navigate('PortalConnect')}
          />
        </RowGroup>
      )}
    </Section>
  );
}
