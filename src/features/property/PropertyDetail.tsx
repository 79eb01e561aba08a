import { useDeferredValue, useRef } from 'react';
import { type TextInput, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

import type { Property, Scenario } from '@/api';
import { GONE_LABEL } from '@/features/listing';
import { computeBasicMetrics, toFinanceInputs } from '@/finance';
import { selectProfile, useAppSelector } from '@/store';
import { Notice } from '@/ui';

import { DecisionFooter } from './DecisionFooter';
import { DetailHeader } from './DetailHeader';
import { FactsSection } from './FactsSection';
import { MarketSection } from './figures/MarketSection';
import { Summary } from './figures/Summary';
import { NoteSection } from './NoteSection';
import { OutlookSections } from './OutlookSections';
import { Hero } from './photos/Hero';
import { KEYBOARD_BAR_HEIGHT, KeyboardBar } from './scenario/KeyboardBar';
import { ScenarioBadge } from './scenario/ScenarioBadge';
import { ScenarioSection } from './scenario/ScenarioSection';
import { useScenarioEditor } from './scenario/useScenarioEditor';
import { SectionDivider } from './Section';
import { SourcesSection } from './sources/SourcesSection';
import { listWarnings } from './warnings';

/** Leaves room for the message under the focused field. */
const FOCUSED_FIELD_MARGIN = 56;

/** Renders on each keystroke in a figure, so the parts that show no figure are memoised. */
export function PropertyDetail({ property }: { property: Property }) {
  const profile = useAppSelector(selectProfile);
  const editor = useScenarioEditor(property);
  const inputs = toFinanceInputs(property, editor.scenario);
  const metrics = computeBasicMetrics(inputs, profile);
  // The sections out of view render just after the screen opens, and just after each keystroke.
  const deferredScenario = useDeferredValue<Scenario | null>(editor.scenario, null);

  const rentInputRef = useRef<TextInput>(null);
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  return (
    <View className="flex-1 bg-surface">
      <DetailHeader property={property} scrollOffset={scrollOffset} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_BAR_HEIGHT + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        style={{ flex: 1 }}
        onScroll={trackScroll}
      >
        <Hero key={property.photos.length} property={property} scrollOffset={scrollOffset} />
        <View className="rounded-t-sheet bg-surface px-4 pb-6 pt-5">
          {editor.hasOverrides && <ScenarioBadge priceOffered={editor.scenario.priceOffered} />}
          <View className="mb-3 gap-3">
            {property.status === 'gone' && (
              <Notice
                tone="neutral"
                icon="ban-outline"
                title={`${GONE_LABEL}.`}
                message="These are its last known figures."
              />
            )}
            <Summary
              property={property}
              inputs={inputs}
              metrics={metrics}
              isRentEstimated={editor.getField('monthlyRent').origin === 'estimate'}
              onEnterRent={() => rentInputRef.current?.focus()}
            />
            {listWarnings(property, profile.holdYears, new Date()).map((warning) => (
              <Notice key={warning.title} tone="warning" icon="warning-outline" {...warning} />
            ))}
          </View>
          <FactsSection property={property} />
          <SectionDivider />
          <MarketSection
            property={property}
            price={inputs.price}
            marketGapPct={metrics.marketGapPct}
          />
          <SectionDivider />
          <ScenarioSection
            rentInputRef={rentInputRef}
            editor={editor}
            inputs={inputs}
            profile={profile}
          />
          <SectionDivider />
          {deferredScenario && (
            <OutlookSections
              property={property}
              scenario={deferredScenario}
              onUsePrice={editor.setPriceOffered}
            />
          )}
          <SectionDivider />
          <NoteSection propertyId={property.id} />
          <SectionDivider />
          <SourcesSection sourceRefs={property.sourceRefs} />
        </View>
      </KeyboardAwareScrollView>
      <DecisionFooter propertyId={property.id} />
      <KeyboardBar metrics={metrics} />
    </View>
  );
}
