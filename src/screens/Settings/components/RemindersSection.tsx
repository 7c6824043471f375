import type { ReactNode } from 'react';
import { Button } from '../../../components/UI/Button';
import { Notice } from '../../../components/UI/Notice';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { SwitchRow } from '../../../components/UI/SwitchRow';
import { SAVE_FAILED, useAttempt } from '../../../hooks/useAttempt';
import { useDevice } from '../../../hooks/useDevice';
import { usePreferences } from '../../../state/preferences';
import { useReminders } from '../../../state/reminders';

export function RemindersSection(): ReactNode {
  const attempt = useAttempt();
  const { notifications } = useDevice();
  const { remindBefore, askAfter } = usePreferences((state) => state);
  const { isBlocked, turn } = useReminders();

  return (
    <Section title="Reminders" icon="notifications">
      {isBlocked && (
        <Notice
          tone="amber"
          title="Notifications are not allowed"
          message="Your phone blocks notifications from Leeway, so no reminder can arrive. Allow them in the phone’s settings, then come back here."
        >
          <Button
            variant="dashed"
            label="Open phone settings"
            onPress={notifications.openSettings}
          />
        </Notice>
      )}
      <RowGroup>
        <SwitchRow
          icon="alarm-outline"
          title="Before a class"
          detail="The room, and whether you can miss it"
          value={remindBefore}
          onChange={(on) => attempt(() => turn('remindBefore', on), SAVE_FAILED)}
        />
        <SwitchRow
          icon="checkmark-done-outline"
          tone="green"
          title="After a class"
          detail="“Did you attend?”, answered in one tap"
          value={askAfter}
          onChange={(on) => attempt(() => turn('askAfter', on), SAVE_FAILED)}
        />
      </RowGroup>
    </Section>
  );
}
