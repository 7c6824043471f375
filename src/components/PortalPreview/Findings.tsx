import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { spanOf } from '../../domain/imports/semesterFit';
import type { ImportRequest } from '../../services/imports';
import type { PortalFindings } from '../../services/portal';
import { usePortalActions } from '../../state/portal';
import { useSemesters } from '../../state/records';
import { useShowToast } from '../../state/toast';
import { plural } from '../../utils/format';
import { ImportPreview } from '../ImportPreview';
import { Button } from '../UI/Button';
import { EmptyState } from '../UI/EmptyState';
import { Screen } from '../UI/Screen';

export function Findings({ login, imported, memory }: PortalFindings): ReactNode {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { connect } = usePortalActions();
  const hasSemester = useSemesters().length > 0;
  const found = imported.subjects.length;
  const leave = (): void => navigation.dispatch(StackActions.popToTop());

  async function confirm(request: ImportRequest): Promise<void> {
    const { subjects, marks } = (await connect(login, request)).summary;
    showToast({ message: `Imported ${plural(subjects, 'subject')} and ${plural(marks, 'mark')}` });
    leave();
  }

  function setUpSemester(): void {
    const dates = spanOf(imported.slots.flatMap(({ from, until }) => [from, until])) ?? undefined;
    navigation.navigate('FirstSemester', { dates });
  }

  if (found > 0 && hasSemester)
    return <ImportPreview imported={imported} memory={memory} onConfirm={confirm} />;
  return (
    <Screen title="Import preview" subtitle={login.displayName}>
      {found > 0 ? (
        <EmptyState
          icon="checkmark-done-outline"
          tone="green"
          title={`Found ${plural(found, 'subject')}`}
          message="Name your semester and set your target. You then choose what to import."
        >
          <Button label="Set up your semester" onPress={setUpSemester} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="school-outline"
          title="No courses in progress"
          message="The portal lists none for you now. Come back when teaching starts, or enter your timetable by hand."
        >
          <Button label="Done" onPress={leave} />
        </EmptyState>
      )}
    </Screen>
  );
}
