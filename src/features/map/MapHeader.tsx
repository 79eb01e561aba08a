import { ActivityIndicator, View } from 'react-native';

import { shadows, useTheme } from '@/theme';
import { Icon, IconButton, type IconName, Text, Touchable } from '@/ui';

import type { PinSource } from './pins';

const SOURCE_OPTIONS: { source: PinSource; label: string; icon: IconName }[] = [
  { source: 'likes', label: 'Likes', icon: 'heart' },
  { source: 'stack', label: 'Current stack', icon: 'albums' },
];

interface MapHeaderProps {
  source: PinSource;
  isLoading: boolean;
  isListShown: boolean;
  onSourceChange: (source: PinSource) => void;
  onToggleList: () => void;
}

export function MapHeader(props: MapHeaderProps) {
  const { isListShown, onToggleList } = props;
  return (
    <View className="flex-row items-center justify-between gap-2 px-4" pointerEvents="box-none">
      <SourcePicker {...props} />
      <IconButton
        icon={isListShown ? 'map-outline' : 'list'}
        label={isListShown ? 'Show map' : 'Show list'}
        variant="raised"
        onPress={onToggleList}
      />
    </View>
  );
}

function SourcePicker({ source: selectedSource, isLoading, onSourceChange }: MapHeaderProps) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label="Properties shown"
      className="shrink flex-row rounded-full border border-card-border bg-surface px-1"
      style={shadows.card}
    >
      {SOURCE_OPTIONS.map(({ source, label, icon }) => {
        const isSelected = source === selectedSource;
        return (
          <Touchable
            key={source}
            role="radio"
            aria-checked={isSelected}
            className="py-1"
            containerStyle={{ flexShrink: source === 'stack' ? 1 : 0 }}
            onPress={() => onSourceChange(source)}
          >
            <View
              className={`min-h-9 flex-row items-center gap-1.5 rounded-full px-3.5 ${isSelected ? 'bg-accent-tint' : ''}`}
            >
              {isSelected && !isLoading && <Icon name={icon} size={16} color="accent" />}
              {isSelected && isLoading && (
                <ActivityIndicator color={colors.accent} className="size-4" aria-label="Loading" />
              )}
              <Text
                variant="subhead"
                weight="semibold"
                color={isSelected ? 'accent' : 'secondary'}
                numberOfLines={1}
                className="shrink"
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
