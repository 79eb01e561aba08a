import { useController, useFormContext } from 'react-hook-form';
import { type KeyboardTypeOptions, Platform } from 'react-native';

import { LIMITS } from '@/api';
import { Text, TextField } from '@/ui';

import { FIELD_DEFINITIONS, type NumberFieldName } from './fieldDefinitions';
import type { ProfileFormValues } from './schema';

function getKeyboardType(name: NumberFieldName): KeyboardTypeOptions {
  if (LIMITS.profile[name].min < 0) {
    // The number pads of iOS have no minus key.
    return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  }
  return FIELD_DEFINITIONS[name].isInteger ? 'number-pad' : 'decimal-pad';
}

export function NumberField({ name, onFocus }: { name: NumberFieldName; onFocus: () => void }) {
  const { label, unit, suffix, hint, nextField } = FIELD_DEFINITIONS[name];
  const { setFocus } = useFormContext<ProfileFormValues>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<ProfileFormValues, NumberFieldName>({ name });

  return (
    <TextField
      ref={ref}
      label={label}
      value={value}
      leading={
        unit === 'euros' && (
          <Text weight="medium" className="-mr-2">
            €
          </Text>
        )
      }
      trailing={suffix}
      error={error?.message}
      accessibilityHint={error?.message ?? hint}
      keyboardType={getKeyboardType(name)}
      autoComplete="off"
      selectTextOnFocus
      returnKeyType={nextField ? 'next' : 'done'}
      submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
      style={{ fontVariant: ['tabular-nums'] }}
      onChangeText={onChange}
      onFocus={onFocus}
      onBlur={onBlur}
      onSubmitEditing={() => nextField && setFocus(nextField)}
    />
  );
}
