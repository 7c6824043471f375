import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import type { World } from '../../domain/assistant/preview/card';
import { asTitle } from '../../domain/assistant/preview/wording';
import { semesterNamed, subjectNamed } from '../../domain/assistant/preview/world';
import type { EditorName, ProposalOf } from '../../domain/assistant/proposals';

/** Opens the editor that an unfinished sentence calls for, with the fields that it filled. */
export function useOpenEditor(world: World): (offer: ProposalOf<'editor'>) => void {
  const navigation = useNavigation();
  const sheet = useBottomSheet();

  return (offer) => {
    const { weekdays, date, start, end, room, kind, status, grade, code, credits, from, until } =
      offer;
    const subjectId = offer.subject && subjectNamed(world, offer.subject).id;
    const typedName = offer.newSubject ?? offer.title ?? offer.name;
    const name = typedName && asTitle(typedName);

    const editors: Record<EditorName, () => void> = {
      slot: () =>
        navigation.navigate('SlotEditor', {
          prefill: { subjectId, newSubjectName: name, weekdays, date, start, end, room, kind },
        }),
      mark: () => navigation.navigate('PastClassEditor', { subjectId, date, start, status }),
      grade: () =>
        navigation.navigate('GradeEditor', {
          semesterId: semesterNamed(world, offer.semester).id,
          prefill: { title: name, credits, grade },
        }),
      subject: () => navigation.navigate('SubjectEditor', { prefill: { name, code, credits } }),
      openingCount: () => navigation.navigate('OpeningCount', { subjectId }),
      holiday: () => navigation.navigate('SpecialDayEditor', { prefill: { from, until } }),
      target() {
        if (subjectId) {
          navigation.navigate('SubjectEditor', { subjectId });
        } else {
          sheet.close();
          navigation.navigate('Home', { screen: 'Settings' });
        }
      },
    };
    Keyboard.dismiss();
    editors[offer.editor]();
  };
}
