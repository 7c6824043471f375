import type { ReactNode } from 'react';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { leadMinutesRule } from '../../../domain/records/editorRules';
import { SAVE_FAILED, useAttempt } from '../../../hooks/useAttempt';
import type { Preferences } from '../../../kv/preferences';
import { useDialogs } from '../../../state/dialog';
import type { Option } from '../../../state/dialog';
import { usePreferences } from '../../../state/preferences';
import { plural } from '../../../utils/format';
import { NumberRow } from './NumberRow';

const THEMES: Option<Preferences['theme']>[] = [
  { value: 'system', label: 'Same as the phone' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function PreferencesSection(): ReactNode {
  const attempt = useAttempt();
  const { choose } = useDialogs();
  const { theme, leadMinutes, update } = usePreferences((state) => state);
  const save = (changes: Partial<Preferences>): Promise<boolean> =>
    attempt(() => update(changes), SAVE_FAILED);

  async function chooseTheme(): Promise<void> {
    const chosen = await choose({ title: 'Theme', options: THEMES, selected: theme });
    if (chosen) await save({ theme: chosen });
  }

  return (
    <Section title="Preferences" icon="color-palette">
      <RowGroup>
        <NumberRow
          icon="timer-outline"
          tone="amber"
          title="Lead time"
          detail={`${plural(leadMinutes, 'minute')} before a class`}
          message="How long before a class it is highlighted on Today, and its reminder arrives."
          label="Minutes"
          value={leadMinutes}
          rule={leadMinutesRule}
          onSave={(minutes) => save({ leadMinutes: minutes })}
        />
        <Row
          icon="moon-outline"
          tone="secondary"
          title="Theme"
          detail={THEMES.find(({ value }) => value === theme)?.label}
          onPress={chooseTheme}
        />
      </RowGroup>
    </Section>
  );
}
