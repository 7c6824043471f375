import { useEffect, useRef } from 'react';
import type { RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';

/** Leaves the buttons of the card above in view, since that class is the one to mark. */
const PEEK = 96;

interface CardScrolling {
  listRef: RefObject<ScrollView | null>;
  onListLayout: (event: LayoutChangeEvent) => void;
  onCardLayout: (key: string, event: LayoutChangeEvent) => void;
}

/** Brings a card that is below the fold into view: once, so that it never fights a thumb. */
export function useScrollToCard(wantedKey: string | undefined): CardScrolling {
  const listRef = useRef<ScrollView>(null);
  const listHeight = useRef(0);
  const cards = useRef(new Map<string, LayoutRectangle>());
  const shownKey = useRef<string>(undefined);

  function reveal(): void {
    const card = wantedKey && cards.current.get(wantedKey);
    if (!card || card.height === 0 || listHeight.current === 0 || shownKey.current === wantedKey)
      return;
    shownKey.current = wantedKey;
    if (card.y + card.height > listHeight.current) {
      listRef.current?.scrollTo({ y: card.y - PEEK, animated: false });
    }
  }
  useEffect(reveal);

  return {
    listRef,
    onListLayout({ nativeEvent }) {
      listHeight.current = nativeEvent.layout.height;
      reveal();
    },
    onCardLayout(key, { nativeEvent }) {
      cards.current.set(key, nativeEvent.layout);
      reveal();
    },
  };
}
