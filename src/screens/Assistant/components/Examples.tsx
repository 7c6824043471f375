import type { ReactNode } from 'react';
import { Chip } from '../../../components/UI/Chip';
import { Inline, Stack } from '../../../components/UI/Layout';
import { Notice } from '../../../components/UI/Notice';
import { Section } from '../../../components/UI/Section';
import { useAssistantStore } from '../../../state/assistant';

interface Props {
  sentences: string[];
  suggestsPaste: boolean;
}

export function Examples({ sentences, suggestsPaste }: Props): ReactNode {
  const type = useAssistantStore((state) => state.type);
  return (
    <Stack gap={16}>
      <Section title="Try" icon="bulb-outline" tone="secondary">
        <Inline wrap style={{ rowGap: 0 }}>
          {sentences.map((sentence) => (
            <Chip key={sentence} label={sentence} onPress={() => type(sentence)} />
          ))}
        </Inline>
      </Section>
      {suggestsPaste && (
        <Notice
          icon="clipboard-outline"
          title="Paste your whole week"
          message="Copy the grid from a spreadsheet, or list your classes under each day’s name. You check every class before it is saved."
        />
      )}
    </Stack>
  );
}
