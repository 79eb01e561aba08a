import { type PropsWithChildren, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import type { FinancingProfile } from '@/api';
import { SOCIAL_LEVY_PCT } from '@/finance';
import { formatRate } from '@/lib/format';
import { Icon, SegmentedControl, type SegmentOption, Text } from '@/ui';

import { ExamplePayment } from './ExamplePayment';
import { FIELD_DEFINITIONS, type NumberFieldName } from './fieldDefinitions';
import { NumberField } from './NumberField';
import type { ProfileFormValues } from './schema';

type Regime = FinancingProfile['regime'];

const REGIME_OPTIONS: SegmentOption<Regime>[] = [
  { value: 'unfurnished', label: 'Unfurnished' },
  { value: 'furnished', label: 'Furnished' },
];

const TAXABLE_BASES: Record<Regime, string> = {
  unfurnished: 'the rent less charges and interest',
  furnished: 'half of the rent',
};

/** The ten fields of the profile, bound to the enclosing `FormProvider`. */
export function ProfileFields() {
  // The hint outlasts the focus, so that closing the keyboard does not move the fields.
  const [hintedField, setHintedField] = useState<NumberFieldName | null>(null);
  const rowProps = { hintedField, onFieldFocus: setHintedField };

  return (
    <View className="mt-3 gap-4">
      <FieldGroup title="Loan">
        <FieldRow names={['downPayment', 'termYears']} {...rowProps} />
        <FieldRow names={['loanRatePct', 'insuranceRatePct', 'notaryFeesPct']} {...rowProps} />
        <ExamplePayment />
      </FieldGroup>
      <FieldGroup title="Letting">
        <RegimeField />
        <FieldRow names={['marginalTaxRatePct', 'vacancyMonths']} {...rowProps} />
        <TaxNote />
      </FieldGroup>
      <FieldGroup title="Resale">
        <FieldRow names={['holdYears', 'priceGrowthPct']} {...rowProps} />
      </FieldGroup>
    </View>
  );
}

function FieldGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-2.5">
      <Text role="heading" weight="semibold" className="-mb-1.5">
        {title}
      </Text>
      {children}
    </View>
  );
}

interface FieldRowProps {
  names: NumberFieldName[];
  hintedField: NumberFieldName | null;
  onFieldFocus: (name: NumberFieldName) => void;
}

/** A hint spans the row, since a column is too narrow for a sentence. */
function FieldRow({ names, hintedField, onFieldFocus }: FieldRowProps) {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-x-3 gap-y-2.5">
        {names.map((name) => (
          <View key={name} className="grow basis-[100px]">
            <NumberField name={name} onFocus={() => onFieldFocus(name)} />
          </View>
        ))}
      </View>
      {hintedField && names.includes(hintedField) && (
        <View className="flex-row gap-1.5">
          <Icon name="information-circle-outline" size={15} color="accent" />
          <Text variant="caption" color="secondary" className="flex-1">
            {FIELD_DEFINITIONS[hintedField].hint}
          </Text>
        </View>
      )}
    </View>
  );
}

function RegimeField() {
  const { field } = useController<ProfileFormValues, 'regime'>({ name: 'regime' });
  return (
    <SegmentedControl
      label="Letting regime"
      options={REGIME_OPTIONS}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function TaxNote() {
  const regime = useWatch<ProfileFormValues, 'regime'>({ name: 'regime' });
  return (
    <Text variant="caption" color="muted">
      Tax applies to {TAXABLE_BASES[regime]}. Social levies ({formatRate(SOCIAL_LEVY_PCT[regime])})
      are not included: add them to your rate.
    </Text>
  );
}
