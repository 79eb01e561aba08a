import { View } from 'react-native';

import { shadows } from '@/theme';
import { Text } from '@/ui';

import { PIN_STYLES } from './mapTheme';

export function MapLegend() {
  return (
    <View
      className="mx-4 flex-row flex-wrap gap-x-1.5 gap-y-1 self-start rounded-control border border-card-border bg-surface px-2 py-1.5"
      style={shadows.card}
    >
      {Object.values(PIN_STYLES).map(({ fill, text, symbol, description }) => (
        <View key={description} className="flex-row items-center gap-0.5">
          <View
            className="size-3 items-center justify-center rounded-full"
            style={{ backgroundColor: fill }}
            aria-hidden
          >
            <Text
              variant="micro"
              weight="bold"
              allowFontScaling={false}
              style={{ color: text, fontSize: 8, lineHeight: 12 }}
            >
              {symbol}
            </Text>
          </View>
          <Text variant="micro">{description}</Text>
        </View>
      ))}
    </View>
  );
}
