import Constants from 'expo-constants';
import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';

import { UnverifiedEmailNotice } from '@/features/auth';
import { selectUser, useAppSelector } from '@/store';
import { LargeHeader, Screen, TabBarFade, Text, useTabBarClearance } from '@/ui';

import { AccountGroup } from './AccountGroup';
import { FinancingCard } from './FinancingCard';
import { SearchGroup } from './SearchGroup';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { ThemeSection } from './ThemeSection';

export function SettingsScreen() {
  const user = useAppSelector(selectUser);
  const tabBarClearance = useTabBarClearance();
  // The screen renders once more after a sign-out, before the navigator removes it.
  if (!user) return null;

  return (
    <Screen>
      <LargeHeader title="Settings" />
      <ScrollView>
        <View className="gap-[18px] px-4" style={{ paddingBottom: tabBarClearance + 24 }}>
          {!user.isEmailVerified && <UnverifiedEmailNotice email={user.email} />}
          <FinancingCard />
          <SearchGroup />
          <ThemeSection />
          <AccountGroup user={user} />
          <AboutGroup />
          <Text variant="caption" color="muted" className="text-center">
            Rendita {Constants.expoConfig?.version} · Free, with no advertising
          </Text>
        </View>
      </ScrollView>
      <TabBarFade />
    </Screen>
  );
}

function AboutGroup() {
  return (
    <SettingsGroup title="About">
      <SettingsRow
        icon="information-circle-outline"
        label="Estimates disclaimer"
        onPress={() => router.navigate('/about/disclaimer')}
      />
      <SettingsRow
        icon="shield-checkmark-outline"
        label="Privacy"
        onPress={() => router.navigate('/about/privacy')}
      />
      <SettingsRow
        icon="library-outline"
        label="Data sources and licences"
        onPress={() => router.navigate('/about/sources')}
      />
    </SettingsGroup>
  );
}
