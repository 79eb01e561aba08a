import { router } from 'expo-router';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { DISCLAIMER_SUMMARY } from '@/features/legal';
import { Icon, Text, TextButton, Touchable } from '@/ui';

export function DisclaimerField() {
  const { field, fieldState } = useController<{ disclaimerAccepted: boolean }>({
    name: 'disclaimerAccepted',
  });
  const uncheckedColor = fieldState.error ? 'danger' : 'secondary';

  return (
    <View className="mt-1">
      <Touchable
        role="checkbox"
        aria-checked={field.value}
        className="flex-row gap-3"
        pressedScale={1}
        onPress={() => field.onChange(!field.value)}
      >
        <Icon
          name={field.value ? 'checkbox' : 'square-outline'}
          size={24}
          color={field.value ? 'accent' : uncheckedColor}
        />
        <View className="flex-1 gap-1 pt-0.5">
          <Text variant="callout" weight="medium">
            I accept the estimates disclaimer
          </Text>
          <Text variant="footnote" color="secondary">
            {DISCLAIMER_SUMMARY}
          </Text>
        </View>
      </Touchable>
      <View className="-mb-2 pl-9">
        {fieldState.error && (
          <Text role="alert" aria-live="polite" variant="caption" color="danger" className="mt-1.5">
            {fieldState.error.message}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-x-5">
          <TextButton
            label="Full disclaimer"
            onPress={() => router.navigate('/about/disclaimer')}
          />
          <TextButton label="Privacy" onPress={() => router.navigate('/about/privacy')} />
        </View>
      </View>
    </View>
  );
}
