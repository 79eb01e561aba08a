import { memo, type RefObject, useRef } from 'react';
import { Pressable, type TextInput, View } from 'react-native';

import { EMPTY_SCENARIO } from '@/api';
import { Icon, Text, TextButton, TextField, useShowToast } from '@/ui';

import { useIsNarrow } from '../useIsNarrow';
import { FIELD_NAMES, type FieldName, FIELDS } from './fields';
import { OriginTag } from './OriginTag';
import type { FieldState, ScenarioEditor } from './useScenarioEditor';

type InputRef = RefObject<TextInput | null>;

export interface ScenarioFieldsProps {
  editor: ScenarioEditor;
  rentInputRef: InputRef;
}

export function ScenarioFields({ editor, rentInputRef }: ScenarioFieldsProps) {
  const showToast = useShowToast();
  const cellClassName = useIsNarrow() ? 'w-full px-[5px]' : 'w-1/2 px-[5px]';

  const resetFigures = () => {
    const { scenario, replaceScenario } = editor;
    replaceScenario(EMPTY_SCENARIO);
    showToast({
      message: 'Your figures were reset',
      action: { label: 'Undo', onPress: () => replaceScenario(scenario) },
    });
  };

  return (
    <View className="-mx-[5px] flex-row flex-wrap gap-y-3">
      {FIELD_NAMES.map((name) => (
        <View key={name} className={cellClassName}>
          <ScenarioField
            name={name}
            {...editor.getField(name)}
            onChangeText={editor.changeText}
            onBlur={editor.finishEditing}
            ref={name === 'monthlyRent' ? rentInputRef : undefined}
          />
        </View>
      ))}
      {editor.canReset && (
        <View className={`justify-end pb-0.5 ${cellClassName}`}>
          <TextButton label="Reset figures" onPress={resetFigures} />
        </View>
      )}
    </View>
  );
}

interface ScenarioFieldProps extends FieldState {
  name: FieldName;
  onChangeText: ScenarioEditor['changeText'];
  onBlur: ScenarioEditor['finishEditing'];
  ref?: InputRef;
}

const ScenarioField = memo(function ScenarioField(props: ScenarioFieldProps) {
  const { name, text, error, origin, onChangeText, onBlur, ref } = props;
  const ownRef = useRef<TextInput>(null);
  const inputRef = ref ?? ownRef;
  const { label, unit } = FIELDS[name];
  return (
    <TextField
      ref={inputRef}
      label={label}
      labelAccessory={<OriginTag origin={origin} />}
      leading={
        <Text weight="medium" color={text ? 'primary' : 'muted'} className="-mr-1.5" aria-hidden>
          €
        </Text>
      }
      trailing={
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="-mr-3.5 min-h-[46px] flex-row items-center gap-1.5 pr-3.5"
          onPress={() => inputRef.current?.focus()}
        >
          {unit && (
            <Text variant="footnote" color="muted">
              {unit}
            </Text>
          )}
          <Icon name={{ material: 'pencil-outline' }} size={17} color="accent" />
        </Pressable>
      }
      value={text}
      error={error}
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      style={{ fontVariant: ['tabular-nums'] }}
      onChangeText={(newText) => onChangeText(name, newText)}
      onBlur={() => onBlur(name, text)}
    />
  );
});
