import { useRef } from 'react';
import type { ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Stack } from '../../components/UI/Layout';
import { useAssistantStore } from '../../state/assistant';
import { Composer } from './components/Composer';
import { Sheet } from './components/Sheet';

/** Lays the assistant's sheet over the tabs. An editor that it offers opens on top of both. */
export function AssistantHost({ children }: { children: ReactNode }): ReactNode {
  const tab = useAssistantStore((state) => state.openOver);
  const close = useAssistantStore((state) => state.close);
  const input = useRef<TextInput>(null);
  return (
    <>
      {/* Were it flattened away, hiding it would move the native tabs to a new parent. */}
      <Stack gap={0} grow collapsable={false} aria-hidden={tab !== null}>
        {children}
      </Stack>
      {tab && (
        <Sheet label="Assistant" onOpen={() => input.current?.focus()} onClose={close}>
          <Composer tab={tab} input={input} />
        </Sheet>
      )}
    </>
  );
}
