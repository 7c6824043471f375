import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinSubject } from '../../domain/imports/matching';
import type { Host } from '../../domain/imports/matching';
import { ownSubjectId } from '../../domain/imports/ownership';
import { summariseImport } from '../../domain/imports/summary';
import { useDialogs } from '../../state/dialog';
import type { SubjectChoice } from '../../types/imports';
import { plural } from '../../utils/format';
import { Card } from '../UI/Card';
import { Chip } from '../UI/Chip';
import { IconButton } from '../UI/IconButton';
import { Inline } from '../UI/Layout';
import type { ChoiceProps } from './props';
import { RenameDialog } from './RenameDialog';
import { SlotList } from './SlotList';
import { TickRow } from './TickRow';

interface Props extends ChoiceProps {
  choice: SubjectChoice;
  hosts: readonly Host[];
}

function describe({ job, choices, choice }: Props): string {
  const code = job.imported.subjects.find(({ portalRef }) => portalRef === choice.portalRef)?.code;
  const { classes, marks } = summariseImport(job, {
    ...choices,
    subjects: [{ ...choice, included: true }],
  });
  const parts = [
    code,
    classes > 0 ? plural(classes, 'class') : 'No classes in these dates',
    marks > 0 && plural(marks, 'mark'),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function SubjectChoiceCard(props: Props): ReactNode {
  const { job, choices, choice, onChange } = props;
  const { choose } = useDialogs();
  const [isRenaming, setIsRenaming] = useState(false);
  const [showsSlots, setShowsSlots] = useState(false);
  const slots = job.imported.slots.filter(({ subjectRef }) => subjectRef === choice.portalRef);
  const ownId = ownSubjectId(job, choice.portalRef);
  const hosts = props.hosts.filter(({ id }) => id !== ownId);
  const host = hosts.find(({ id }) => id === choice.subjectId);
  const destination = host ? `Part of ${host.name}` : 'Separate';

  function update(fields: Partial<SubjectChoice>): void {
    onChange({
      subjects: choices.subjects.map((each) => (each === choice ? { ...each, ...fields } : each)),
    });
  }

  async function chooseHost(): Promise<void> {
    const subjectId = await choose({
      title: 'Match or merge',
      message: `Where should the classes of ${choice.name} go?`,
      selected: choice.subjectId,
      options: [
        { value: ownId, label: 'A separate subject' },
        ...hosts.map(({ id, name, isImported }) => ({
          value: id,
          label: name,
          detail: isImported ? 'In this import' : 'One of your subjects',
        })),
      ],
    });
    if (subjectId)
      onChange({ subjects: joinSubject(job, choices.subjects, choice.portalRef, subjectId) });
  }

  return (
    <Card style={styles.card}>
      <TickRow
        title={choice.name}
        detail={describe(props)}
        ticked={choice.included}
        onChange={(included) => update({ included })}
      />
      {choice.included && (
        <Inline wrap gap={6} style={styles.options}>
          <Chip
            label={destination}
            aria-label={`${destination}. Match or merge ${choice.name}`}
            icon={host && 'git-merge-outline'}
            trailingIcon="chevron-down"
            onPress={chooseHost}
          />
          {slots.length > 0 && (
            <Chip
              label={plural(slots.length, 'slot')}
              aria-label={`${plural(slots.length, 'slot')} of ${choice.name}`}
              aria-expanded={showsSlots}
              trailingIcon={showsSlots ? 'chevron-up' : 'chevron-down'}
              onPress={() => setShowsSlots(!showsSlots)}
            />
          )}
          {!host && (
            <IconButton
              icon="create-outline"
              label={`Rename ${choice.name}`}
              onPress={() => setIsRenaming(true)}
            />
          )}
        </Inline>
      )}
      {choice.included && showsSlots && (
        <SlotList job={job} choices={choices} slots={slots} onChange={onChange} />
      )}
      {isRenaming && (
        <RenameDialog
          name={choice.name}
          onRename={(name) => update({ name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2, gap: 0 },
  options: { paddingBottom: 8 },
});
