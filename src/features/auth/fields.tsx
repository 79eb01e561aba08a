import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { fixedColors } from '@/theme';
import { IconButton, TextField, type TextFieldProps } from '@/ui';

const RESTING_BOX_STYLE = {
  backgroundColor: fixedColors.welcomeField,
  borderColor: fixedColors.welcomeFieldBorder,
};

type FieldProps = Omit<TextFieldProps, 'label'>;

/** Binds a text field to `name` in the enclosing `FormProvider`. */
function CredentialField({ name, ...props }: TextFieldProps & { name: 'email' | 'password' }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<Record<typeof name, string>>({ name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      autoCapitalize="none"
      autoCorrect={false}
      restingBoxStyle={RESTING_BOX_STYLE}
      {...props}
    />
  );
}

export function EmailField(props: FieldProps) {
  return (
    <CredentialField
      name="email"
      label="Email"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      // iOS saves and fills a password only beside a field marked as the user name.
      textContentType="username"
      {...props}
    />
  );
}

export function PasswordField(props: FieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <CredentialField
      name="password"
      label="Password"
      secureTextEntry={!isRevealed}
      trailing={
        <View className="-mr-3">
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        </View>
      }
      {...props}
    />
  );
}
