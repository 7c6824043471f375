import type { ReactNode } from 'react';
import { Button } from '../../components/UI/Button';
import { EmptyState } from '../../components/UI/EmptyState';
import { IconButton } from '../../components/UI/IconButton';
import { Screen } from '../../components/UI/Screen';
import { useStanding } from '../../hooks/useStandings';
import type { ScreenProps } from '../../types/navigation';
import { Disagreements } from './components/Disagreements';
import { History } from './components/History';
import { KindFigures } from './components/KindFigures';
import { StatTiles } from './components/StatTiles';
import { SubjectOptions } from './components/SubjectOptions';
import { Summary } from './components/Summary';
import { TermOutlook } from './components/TermOutlook';
import { WhatIf } from './components/WhatIf';

export function SubjectDetailScreen({
  navigation,
  route,
}: ScreenProps<'SubjectDetail'>): ReactNode {
  const { subjectId } = route.params;
  const standing = useStanding(subjectId);

  if (!standing) {
    return (
      <Screen title="Subject">
        <EmptyState icon="trash-outline" tone="grey" title="This subject was deleted">
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      title={standing.subject.name}
      subtitle={standing.subject.code ?? undefined}
      actions={
        <IconButton
          icon="create-outline"
          label="Edit subject"
          onPress={() => navigation.navigate('SubjectEditor', { subjectId })}
        />
      }
    >
      <Summary standing={standing} />
      <StatTiles standing={standing} />
      <KindFigures standing={standing} />
      <Disagreements standing={standing} />
      <TermOutlook standing={standing} />
      <History standing={standing} />
      <WhatIf standing={standing} />
      <SubjectOptions standing={standing} />
    </Screen>
  );
}
