import type { ImportChoices, ImportJob } from '../../types/imports';

export interface ChoiceProps {
  job: ImportJob;
  choices: ImportChoices;
  onChange: (changes: Partial<ImportChoices>) => void;
}
