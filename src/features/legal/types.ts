import type { IconName } from '@/ui';

export interface LegalSection {
  icon: IconName;
  title: string;
  paragraphs: string[];
}
