import { View } from 'react-native';

import { DeckButtons } from './DeckButtons';
import { GestureHint } from './GestureHint';
import { StackPlaceholder } from './StackPlaceholder';
import { SwipeCard } from './SwipeCard';
import { useDeck } from './useDeck';

export function Deck() {
  const { mountedCards, topCard, deckProgress, onDecide, onUndo, onExited } = useDeck();
  return (
    <>
      <View className="z-10 mx-4 mb-5 flex-1">
        {!topCard && <StackPlaceholder onUndo={onUndo} />}
        {mountedCards.map((card) => (
          <SwipeCard
            key={card.property.id}
            {...card}
            deckProgress={deckProgress}
            onDecide={onDecide}
            onUndo={onUndo}
            onExited={onExited}
          />
        ))}
        {topCard && <GestureHint deckProgress={deckProgress} />}
      </View>
      <DeckButtons
        deckProgress={deckProgress}
        onDecide={topCard && ((decision) => onDecide(topCard, decision))}
        onUndo={onUndo}
      />
    </>
  );
}
