import { useCallback, useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import type { Property } from '@/api';
import { decide, selectStackCards, undoDecision, useAppDispatch, useAppSelector } from '@/store';
import { playHaptic, useShowToast } from '@/ui';

import { DECK_BUTTONS_HEIGHT } from './DeckButtons';
import type { SwipeDecision } from './swipe';

const MOUNTED_CARD_COUNT = 3;

interface ExitingCard {
  property: Property;
  exit: SwipeDecision;
}

/**
 * The cards to mount and the actions on them. The deck keeps no index: the store's first card is
 * on top, and a decided card stays here only for its exit animation.
 */
export function useDeck() {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const stackCards = useAppSelector(selectStackCards).slice(0, MOUNTED_CARD_COUNT);
  const [exitingCards, setExitingCards] = useState<ExitingCard[]>([]);
  const [restoredCard, setRestoredCard] = useState<{ propertyId: string; entry: SwipeDecision }>();
  const deckProgress = useSharedValue(0);

  const topCard = stackCards[0];
  useEffect(() => deckProgress.set(0), [deckProgress, topCard?.id]);

  const onExited = useCallback((propertyId: string) => {
    setExitingCards((cards) => cards.filter(({ property }) => property.id !== propertyId));
  }, []);

  const onDecide = useCallback(
    (property: Property, exit: SwipeDecision) => {
      dispatch(decide(property.id, exit));
      setExitingCards((cards) => [
        { property, exit },
        ...cards.filter((card) => card.property.id !== property.id),
      ]);
      setRestoredCard(undefined);
      playHaptic('medium');
    },
    [dispatch],
  );

  const onUndo = useCallback(() => {
    const undone = dispatch(undoDecision());
    if (!undone) {
      showToast({ message: 'Nothing to undo', bottomOffset: DECK_BUTTONS_HEIGHT });
      return;
    }
    onExited(undone.propertyId);
    if (undone.undoneValue !== 'none') {
      setRestoredCard({ propertyId: undone.propertyId, entry: undone.undoneValue });
    }
    playHaptic('light');
  }, [dispatch, onExited, showToast]);

  const waitingCards = stackCards.map((property, depth) => ({
    property,
    depth,
    exit: undefined,
    entry: depth === 0 && restoredCard?.propertyId === property.id ? restoredCard.entry : undefined,
  }));
  const departingCards = exitingCards
    .filter(({ property }) => !stackCards.some(({ id }) => id === property.id))
    .map((card) => ({ ...card, depth: 0, entry: undefined }));

  return {
    /** In drawing order, the farthest first. */
    mountedCards: [...waitingCards.reverse(), ...departingCards],
    topCard,
    deckProgress,
    onDecide,
    onUndo,
    onExited,
  };
}
