import type { ColorRole } from '@/theme';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Pick<
  TouchableProps,
  'onPress' | 'disabled' | 'containerStyle' | 'aria-label'
> {
  label: string;
  color?: ColorRole;
}

/** A link-like action with a 44-point target. */
export function TextButton({ label, color = 'accent', ...props }: TextButtonProps) {
  return (
    <Touchable className="min-h-11 min-w-11 items-center justify-center" {...props}>
      <Text variant="callout" weight="semibold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
