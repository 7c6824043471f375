import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { FormChips } from '../../../components/Form/FormChips';
import { FormPicker } from '../../../components/Form/FormPicker';
import { FormText } from '../../../components/Form/FormText';
import { Dialog } from '../../../components/Modals/Dialog';
import { Button } from '../../../components/UI/Button';
import { Notice } from '../../../components/UI/Notice';
import type { PreviewCard, Problem } from '../../../domain/assistant/preview/card';
import type { ParseContext, Proposal } from '../../../domain/assistant/proposals';
import { parseTypedNumber } from '../../../utils/typedNumber';
import { fieldsOf } from './cardFields';
import type { CardField } from './cardFields';

type Values = Record<string, string | number | undefined>;

interface Props {
  card: PreviewCard;
  context: ParseContext;
  problemWith: (proposal: Proposal) => Problem | undefined;
  onDone: (proposal: Proposal) => void;
  onClose: () => void;
}

function valuesOf(proposal: Proposal, context: ParseContext): Values {
  const semester = context.semesters.find(({ isCurrent }) => isCurrent)?.name;
  const known = {
    ...proposal,
    semester: ('semester' in proposal ? proposal.semester : null) ?? semester,
  } as Values;
  return Object.fromEntries(
    fieldsOf(proposal).map(({ name, control }) => [
      name,
      control === 'chips' ? known[name] : String(known[name] ?? ''),
    ]),
  );
}

function withValues(proposal: Proposal, values: Values): Proposal {
  const read = ({ name, control }: CardField): Values[string] => {
    const value = values[name];
    if (control === 'text') return value;
    if (value === '') return undefined;
    return control === 'number' ? parseTypedNumber(String(value)) : value;
  };
  return {
    ...proposal,
    ...Object.fromEntries(fieldsOf(proposal).map((field) => [field.name, read(field)])),
  };
}

function FieldControl({
  field,
  control,
  context,
}: {
  field: CardField;
  control: Control<Values>;
  context: ParseContext;
}): ReactNode {
  const bound = { control, name: field.name, label: field.label };
  if (field.control === 'chips') return <FormChips {...bound} options={field.options(context)} />;
  if (field.control === 'date' || field.control === 'time')
    return <FormPicker {...bound} mode={field.control} placeholder="As before" />;
  return <FormText {...bound} inputMode={field.control === 'number' ? 'decimal' : 'text'} />;
}

/** Changes a card. Nothing is saved until Confirm. */
export function CardEditor({ card, context, problemWith, onDone, onClose }: Props): ReactNode {
  const fields = fieldsOf(card.proposal);
  const { control, formState, handleSubmit, setError } = useForm<Values>({
    defaultValues: valuesOf(card.proposal, context),
  });
  const overallError = formState.errors.root?.message;

  function finish(values: Values): void {
    const proposal = withValues(card.proposal, values);
    const problem = problemWith(proposal);
    if (problem) {
      setError(fields.find(({ name }) => name === problem.field)?.name ?? 'root', {
        message: problem.message,
      });
      return;
    }
    onDone(proposal);
    onClose();
  }

  const actions = (
    <>
      {overallError ? <Notice tone="red" message={overallError} /> : null}
      <Button label="Update card" onPress={handleSubmit(finish)} />
    </>
  );
  return (
    <Dialog title="Edit card" actions={actions} onCancel={onClose}>
      {fields.map((field) => (
        <FieldControl key={field.name} field={field} control={control} context={context} />
      ))}
    </Dialog>
  );
}
