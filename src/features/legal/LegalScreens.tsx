import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, ScreenHeader } from '@/ui';

import { DATA_SOURCE_SECTIONS } from './dataSources';
import { DISCLAIMER_SECTIONS, DISCLAIMER_SUMMARY } from './disclaimer';
import { LegalSections } from './LegalSections';
import { PRIVACY_SECTIONS, PRIVACY_SUMMARY } from './privacy';

function LegalScreen({ title, children }: PropsWithChildren<{ title: string }>) {
  const insets = useSafeAreaInsets();
  return (
    <Screen background="surface">
      <ScreenHeader title={title} />
      <ScrollView>
        <View className="px-4 pt-3" style={{ paddingBottom: insets.bottom + 24 }}>
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

export function DisclaimerText() {
  return <LegalSections summary={DISCLAIMER_SUMMARY} sections={DISCLAIMER_SECTIONS} />;
}

export function DisclaimerScreen() {
  return (
    <LegalScreen title="Estimates disclaimer">
      <DisclaimerText />
    </LegalScreen>
  );
}

export function PrivacyScreen() {
  return (
    <LegalScreen title="Privacy">
      <LegalSections summary={PRIVACY_SUMMARY} sections={PRIVACY_SECTIONS} />
    </LegalScreen>
  );
}

export function DataSourcesScreen() {
  return (
    <LegalScreen title="Data sources and licences">
      <LegalSections
        summary="Rendita’s figures and map are built on public data, with thanks to those who publish it."
        sections={DATA_SOURCE_SECTIONS}
      />
    </LegalScreen>
  );
}
