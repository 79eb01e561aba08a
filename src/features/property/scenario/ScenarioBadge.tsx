import { View } from 'react-native';

import { formatEuros } from '@/lib/format';
import { Badge } from '@/ui';

/** Straddles the top edge of the content: taking up space would move the field being edited. */
export function ScenarioBadge({ priceOffered }: { priceOffered: number | null }) {
  const offer = priceOffered === null ? '' : `, offering ${formatEuros(priceOffered)}`;
  return (
    <View className="absolute inset-x-4 -top-2.5 flex-row justify-center">
      <Badge label={`Your figures${offer}`} icon="create-outline" tone="accent" size="small" />
    </View>
  );
}
