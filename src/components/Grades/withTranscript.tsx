import type { ComponentType, ReactNode } from 'react';
import { useTranscript } from '../../state/grades';
import type { ScreenProps } from '../../types/navigation';
import type { GradeRoutes } from '../../types/routes/grades';
import type { Transcript } from '../../types/transcript';
import { Screen } from '../UI/Screen';
import { GradesPending } from './GradesPending';

export type GradeScreenProps<Name extends keyof GradeRoutes> = ScreenProps<Name> & {
  transcript: Transcript;
};

/** Holds a screen back until the grade rows have been read, so that its form can start from them. */
export function withTranscript<Name extends keyof GradeRoutes>(
  Content: ComponentType<GradeScreenProps<Name>>,
): ComponentType<ScreenProps<Name>> {
  return function GradeScreen(props): ReactNode {
    const transcript = useTranscript();
    if (transcript) return <Content {...props} transcript={transcript} />;
    return (
      <Screen title="Grades">
        <GradesPending />
      </Screen>
    );
  };
}
