import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { Chip } from '../../../components/UI/Chip';
import { Field } from '../../../components/UI/Field';
import { IconButton } from '../../../components/UI/IconButton';
import { Inline, Stack } from '../../../components/UI/Layout';
import { Notice } from '../../../components/UI/Notice';
import { Tag } from '../../../components/UI/Tag';
import { Text } from '../../../components/UI/Text';
import type { PreviewCard } from '../../../domain/assistant/preview/card';
import type { EditorName, Proposal, ProposalOf } from '../../../domain/assistant/proposals';
import { fieldsOf } from './cardFields';
import { lookOf } from './cardLook';
import { FigureRow } from './FigureRow';

interface Props {
  card: PreviewCard;
  onAmend: (proposals: readonly Proposal[]) => void;
  onEdit: () => void;
  onOpenEditor: (offer: ProposalOf<'editor'>) => void;
}

const EDITOR_ACTIONS: Record<EditorName, string> = {
  slot: 'Open the slot editor',
  mark: 'Add the class by hand',
  grade: 'Open the grade editor',
  subject: 'Open the subject editor',
  target: 'Set the target by hand',
  openingCount: 'Enter the count by hand',
  holiday: 'Open the holiday editor',
};

export function ProposalCard({ card, onAmend, onEdit, onOpenEditor }: Props): ReactNode {
  const { proposal, quote, title, detail, note, rows, problem, choice } = card;
  const look = lookOf(proposal);
  const sentence = [`${look.label}: ${title}`, detail].filter(Boolean).join(', ');

  return (
    <Card role="group" aria-label={sentence} style={styles.card}>
      <Stack gap={2}>
        <Inline gap={0} style={styles.top}>
          <Inline grow>
            <Tag {...look} />
          </Inline>
          {fieldsOf(proposal).length > 0 && (
            <IconButton icon="create-outline" label={`Edit ${title}`} onPress={onEdit} />
          )}
          {proposal.intent !== 'ask' && quote !== '' && (
            <IconButton icon="close" label={`Remove ${title}`} onPress={() => onAmend([])} />
          )}
        </Inline>
        <Stack accessible gap={2}>
          <Text variant="heading">{title}</Text>
          {detail ? <Text variant="detail">{detail}</Text> : null}
          {note ? (
            <Text variant="detail" color="grey">
              {note}
            </Text>
          ) : null}
        </Stack>
      </Stack>
      {rows?.map((row, index) => (
        <FigureRow key={index} {...row} />
      ))}
      {problem && <Notice tone="red" message={problem.message} />}
      {choice && (
        <Field label={choice.question}>
          <Inline wrap style={styles.chips}>
            {choice.options.map(({ label, proposals }, index) => (
              <Chip key={index} label={label} onPress={() => onAmend(proposals)} />
            ))}
          </Inline>
        </Field>
      )}
      {proposal.intent === 'editor' && (
        <Button
          variant="dashed"
          label={EDITOR_ACTIONS[proposal.editor]}
          onPress={() => onOpenEditor(proposal)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, paddingBottom: 14, gap: 10 },
  top: { minHeight: 44, marginRight: -10, marginBottom: -4 },
  chips: { rowGap: 0 },
});
