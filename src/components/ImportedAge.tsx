import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAge } from '../hooks/useAge';
import type { PortalLink } from '../kv/portalLink';
import { usePortalStatus } from '../state/portal';
import { useTimetable } from '../state/records';
import { formatDate } from '../utils/format';
import { PortalNotice } from './PortalNotice';
import { Icon } from './UI/Icon';
import { Inline, Stack } from './UI/Layout';
import { Text } from './UI/Text';

/** How old the portal's figures are, for one subject or for all. Nothing, if there are none. */
export function ImportedAge({ subjectId }: { subjectId?: string }): ReactNode {
  const { semester, sessions } = useTimetable();
  const link = usePortalStatus((status) => status.link);
  const lastMarked = sessions
    .filter((mark) => mark.source === 'portal' && (!subjectId || mark.subjectId === subjectId))
    .reduce((last, { date }) => (date > last ? date : last), '');

  if (link?.memory.semesterId === semester.id && (lastMarked || !subjectId))
    return <LinkAge link={link} />;
  return lastMarked ? <Caption text={`Portal marks up to ${formatDate(lastMarked)}`} /> : null;
}

function LinkAge({ link }: { link: PortalLink }): ReactNode {
  const age = useAge(link.lastImportAt);
  return (
    <Stack gap={8}>
      <Caption text={`From ${link.displayName}, ${age}`} />
      <PortalNotice />
    </Stack>
  );
}

function Caption({ text }: { text: string }): ReactNode {
  return (
    <Inline gap={6} style={styles.line}>
      <Icon name="school-outline" size={16} />
      <Text variant="detail" color="grey" style={styles.text}>
        {text}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'center' }, text: { flexShrink: 1 } });
