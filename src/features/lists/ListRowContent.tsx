import { PriceCutBadge, PropertyRow } from '@/features/listing';
import { findPriceCut } from '@/finance';
import { formatSignedPercent } from '@/lib/format';
import type { ListItem, ListName } from '@/store';
import { Badge } from '@/ui';

const DECISION_VERBS: Record<ListName, string> = { like: 'liked', pass: 'passed' };

export function ListRowContent({ item, listName }: { item: ListItem; listName: ListName }) {
  const { property, metrics, scenario, priceCut: cutSinceDecision, isPending } = item;
  const isActive = property.status === 'active';
  const latestCut = isActive ? findPriceCut(property.previousPrice, property.price) : null;

  return (
    <PropertyRow property={property} scenario={scenario} metrics={metrics}>
      {cutSinceDecision ? (
        <Badge
          label={`${formatSignedPercent(cutSinceDecision.changePct)} since you ${DECISION_VERBS[listName]}`}
          icon="pricetag"
          tone="accent"
          size="small"
        />
      ) : (
        latestCut && <PriceCutBadge priceCut={latestCut} size="small" />
      )}
      {isPending && <Badge label="Pending" icon="cloud-upload-outline" size="small" />}
    </PropertyRow>
  );
}
