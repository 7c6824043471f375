import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { FormText } from '../../../components/Form/FormText';
import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { calendarLinkRule } from '../../../domain/calendar/link';
import { schemaResolver } from '../../../hooks/schemaResolver';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { useCalendarStore } from '../../../state/calendars';
import { messageFor } from '../../../utils/errors';
import type { DraftSourceProps } from './props';

const resolver = schemaResolver(z.object({ link: calendarLinkRule }));

export function LinkForm({ onDraft }: DraftSourceProps): ReactNode {
  const fromLink = useCalendarStore((state) => state.fromLink);
  const form = useForm({ resolver, defaultValues: { link: '' } });

  async function download({ link }: { link: string }): Promise<void> {
    try {
      onDraft(await fromLink(link));
    } catch (error) {
      form.setError('link', { message: messageFor(error, 'That link could not be read.') });
    }
  }
  const { run, isBusy } = useSingleFlight(form.handleSubmit(download));

  return (
    <Card>
      <FormText
        control={form.control}
        name="link"
        label="Timetable link"
        hint="Keeps your timetable up to date. The link stays on this phone."
        placeholder="https:// or webcal://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={run}
      />
      <Button label="Get timetable" busy={isBusy} onPress={run} />
    </Card>
  );
}
