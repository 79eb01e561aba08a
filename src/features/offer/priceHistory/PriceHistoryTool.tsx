import { format } from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import type { Property } from '@/api';
import { formatEuros, formatPercent } from '@/lib/format';

import { Figure, FigureRow } from '../FigureRow';
import { Highlight } from '../Highlight';
import { ToolRow } from '../ToolRow';
import { listPriceEvents, type PriceEvent, summarizePriceHistory } from './priceEvents';
import { PriceStepChart } from './PriceStepChart';

function describeEvent({ changePct }: PriceEvent): string {
  if (changePct === null) return 'First seen';
  return `Price ${changePct < 0 ? 'cut' : 'rise'} of ${formatPercent(Math.abs(changePct))}`;
}

export function PriceHistoryTool({ property }: { property: Property }) {
  const [today] = useState(() => new Date());
  const { row, sheet } = summarizePriceHistory(property, today);
  const events = listPriceEvents(property);
  return (
    <ToolRow icon="time-outline" title="Price history" {...row}>
      <View className="gap-2">
        <Highlight {...sheet} />
        {events.length > 1 && <PriceStepChart events={events} lastSeenAt={property.lastSeenAt} />}
        <View>
          {[...events].reverse().map((event, index) => (
            <FigureRow
              key={index}
              title={describeEvent(event)}
              subtitle={format(event.observedAt, 'd MMMM yyyy')}
              isFirst={index === 0}
            >
              <Figure>{formatEuros(event.price)}</Figure>
            </FigureRow>
          ))}
        </View>
      </View>
    </ToolRow>
  );
}
