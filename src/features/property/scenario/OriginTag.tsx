import { Badge, type BadgeProps } from '@/ui';

export type FigureOrigin = 'listing' | 'estimate' | 'user' | 'unknown';

const TAGS: Record<FigureOrigin, Pick<BadgeProps, 'label' | 'tone'>> = {
  listing: { label: 'From listing', tone: 'neutral' },
  estimate: { label: 'Estimated', tone: 'accent' },
  user: { label: 'Your figure', tone: 'success' },
  unknown: { label: 'Unknown', tone: 'warning' },
};

export function OriginTag({ origin }: { origin: FigureOrigin | undefined }) {
  return origin && <Badge size="tag" {...TAGS[origin]} />;
}
