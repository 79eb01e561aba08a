import { View } from 'react-native';

import type { User } from '@/api';
import { Icon, Text } from '@/ui';

import { DeleteAccountRow } from './DeleteAccountRow';
import { ExportRow } from './ExportRow';
import { SettingsGroup } from './SettingsGroup';
import { SignOutRow } from './SignOutRow';

export function AccountGroup({ user }: { user: User }) {
  return (
    <SettingsGroup title="Account">
      <View accessible className="flex-row items-center gap-3 px-4 py-2.5">
        <Icon name="mail-outline" color="secondary" />
        <View className="flex-1">
          <Text numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </Text>
          <Text variant="footnote" color={user.isEmailVerified ? 'muted' : 'warning'}>
            {user.isEmailVerified ? 'Email address confirmed' : 'Not confirmed yet'}
          </Text>
        </View>
      </View>
      <ExportRow />
      <SignOutRow user={user} />
      <DeleteAccountRow email={user.email} />
    </SettingsGroup>
  );
}
