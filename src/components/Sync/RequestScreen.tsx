import type { ReactNode } from 'react';
import type { Tone } from '../../constants/theme';
import type { PassphraseTask } from '../../hooks/usePassphraseTask';
import type { RequestState } from '../../hooks/useRequestForm';
import { Button } from '../UI/Button';
import { Notice } from '../UI/Notice';
import { Screen } from '../UI/Screen';
import { TaskProgress } from './TaskProgress';

interface Props {
  title: string;
  subtitle?: string;
  submitLabel: string;
  tone?: Tone;
  request: RequestState;
  /** While it runs, its progress and Cancel take the form's place. */
  task?: PassphraseTask;
  children: ReactNode;
}

/** The frame of a `useRequestForm` form. */
export function RequestScreen({
  submitLabel,
  tone,
  request: { submit, isSubmitting, problem },
  task,
  children,
  ...header
}: Props): ReactNode {
  if (task?.progress) {
    return (
      <Screen {...header}>
        <TaskProgress progress={task.progress} onCancel={task.cancel} />
      </Screen>
    );
  }
  const footer = (
    <>
      {problem ? <Notice tone="red" message={problem} /> : null}
      <Button label={submitLabel} tone={tone} busy={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Screen {...header} footer={footer}>
      {children}
    </Screen>
  );
}
