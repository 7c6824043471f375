import { useState } from 'react';
import type { ReactNode } from 'react';
import { FigureRow } from '../../../components/Grades/FigureRow';
import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { Notice } from '../../../components/UI/Notice';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Screen } from '../../../components/UI/Screen';
import { Section } from '../../../components/UI/Section';
import { Text } from '../../../components/UI/Text';
import { TextField } from '../../../components/UI/TextField';
import { NO_FIGURE } from '../../../domain/grades/average';
import type { Grading } from '../../../domain/grades/grading';
import { previewRemap } from '../../../domain/grades/remap';
import { resultsOf } from '../../../domain/grades/results';
import { scaleName } from '../../../domain/grades/scales';
import type { Transcript } from '../../../types/transcript';
import { MoveRow } from './MoveRow';

interface Props {
  transcript: Transcript;
  to: Grading;
  onBack: () => void;
  onConfirm: (after: Transcript) => Promise<void>;
}

export function RemapStep({ transcript, to, onBack, onConfirm }: Props): ReactNode {
  const [answers, setAnswers] = useState({});
  const answer = (key: string, text: string): void => setAnswers({ ...answers, [key]: text });
  const { grades, summaries, after } = previewRemap(transcript, to, answers);
  const isComplete = summaries.every(({ error }) => !error);

  const footer = (
    <>
      <FigureRow
        figures={[
          { label: 'CGPA before', value: resultsOf(transcript).cgpa, color: 'grey' },
          {
            label: 'CGPA after',
            value: isComplete ? resultsOf(after).cgpa : NO_FIGURE,
            color: 'primary',
          },
        ]}
      />
      <Button label="Confirm" disabled={!isComplete} onPress={() => onConfirm(after)} />
    </>
  );

  return (
    <Screen title="Re-map your grades" subtitle={scaleName(to)} footer={footer} onBack={onBack}>
      <Text color="grey">Check what each grade becomes. Nothing changes until you confirm.</Text>
      {grades.length > 0 && (
        <RowGroup>
          {grades.map((move) => (
            <MoveRow
              key={move.key}
              move={move}
              scale={to}
              onChange={(letter) => answer(move.key, letter)}
            />
          ))}
        </RowGroup>
      )}
      {summaries.length > 0 && (
        <Section title="Entered as SGPA" icon="calculator">
          <Card>
            {summaries.map(({ semester, from, text, error }) => (
              <TextField
                key={semester.id}
                label={`SGPA of ${semester.name}`}
                hint={`It was ${from}.`}
                error={error}
                inputMode="decimal"
                value={text}
                onChangeText={(typed) => answer(semester.id, typed)}
              />
            ))}
          </Card>
        </Section>
      )}
      {transcript.settings.percentage && !after.settings.percentage && (
        <Notice
          tone="amber"
          message="Your percentage formula does not fit this scale, so it will be switched off."
        />
      )}
    </Screen>
  );
}
