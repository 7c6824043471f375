import { useDeferredValue, useEffect, useMemo } from 'react';
import { parseSentence } from '../../domain/assistant/parse';
import type { World } from '../../domain/assistant/preview/card';
import { previewOf, withKeys } from '../../domain/assistant/preview/preview';
import type { Preview } from '../../domain/assistant/preview/preview';
import { contextOf } from '../../domain/assistant/preview/world';
import type { ParseContext, Proposal } from '../../domain/assistant/proposals';
import { useDevice } from '../../hooks/useDevice';
import { useFormatTime } from '../../hooks/useFormatTime';
import { useAssistantStore } from '../../state/assistant';
import { useNow } from '../../state/clock';
import { useTimetable } from '../../state/records';
import type { Transcript } from '../../types/transcript';

export interface LivePreview {
  world: World;
  context: ParseContext;
  preview: Preview;
  /** The student has typed on, and the cards have yet to catch up. */
  isStale: boolean;
  /** What the preview would be with one card changed. */
  previewWith: (key: string, proposal: Proposal) => Preview;
}

export function usePreview(transcript: Transcript): LivePreview {
  const { random, region } = useDevice();
  const timetable = useTimetable();
  const now = useNow();
  const formatTime = useFormatTime();
  const typed = useAssistantStore((state) => state.text);
  const amendments = useAssistantStore((state) => state.amendments);
  const keepAmendmentsOf = useAssistantStore((state) => state.keepAmendmentsOf);
  const text = useDeferredValue(typed);

  const world = useMemo(
    () => ({ timetable, transcript, now, formatTime, newId: random.uuid }),
    [timetable, transcript, now, formatTime, random],
  );
  const context = useMemo(() => contextOf(world, region().locale), [world, region]);
  const proposals = useMemo(
    () => (text.trim() ? withKeys(parseSentence(text, context)) : []),
    [text, context],
  );
  const preview = useMemo(
    () => previewOf(proposals, amendments, world),
    [proposals, amendments, world],
  );
  useEffect(() => keepAmendmentsOf(proposals.map(({ key }) => key)), [proposals, keepAmendmentsOf]);

  return {
    world,
    context,
    preview,
    isStale: text !== typed,
    previewWith: (key, proposal) =>
      previewOf(proposals, new Map(amendments).set(key, [proposal]), world),
  };
}
