import { View } from 'react-native';

import type { Property } from '@/api';
import { findPriceCut, type PriceCut } from '@/finance';
import { formatSignedPercent } from '@/lib/format';
import { Badge, type BadgeProps } from '@/ui';

/** The badges that lie over a photo. */
export function StatusBadges({
  property,
  size,
}: { property: Property } & Pick<BadgeProps, 'size'>) {
  const priceCut = findPriceCut(property.previousPrice, property.price);
  return (
    <View className="shrink flex-row flex-wrap gap-1.5">
      {property.underOffer && (
        <Badge label="Under offer" icon="time-outline" tone="photo" size={size} />
      )}
      {priceCut && <PriceCutBadge priceCut={priceCut} tone="photo" size={size} />}
      {property.isTenanted && (
        <Badge label="Tenanted" icon="key-outline" tone="photo" size={size} />
      )}
    </View>
  );
}

type PriceCutBadgeProps = { priceCut: PriceCut } & Pick<BadgeProps, 'tone' | 'size'>;

export function PriceCutBadge({ priceCut, ...appearance }: PriceCutBadgeProps) {
  // A cut that would round to 0 % shows no figure.
  const change = priceCut.changePct <= -1 ? ` ${formatSignedPercent(priceCut.changePct)}` : '';
  return <Badge label={`Price cut${change}`} icon="pricetag-outline" {...appearance} />;
}
