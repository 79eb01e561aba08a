import { Sheet } from '@/ui';

import { FiltersForm } from './FiltersForm';

export function FiltersSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  return (
    <Sheet title="Filters" isOpen={isOpen} onClose={onClose}>
      <FiltersForm onApplied={onClose} />
    </Sheet>
  );
}
