import { memo } from 'react';
import { View } from 'react-native';

import type { SourceRef } from '@/api';
import { DATA_CREDITS, DISCLAIMER_SUMMARY } from '@/features/legal';
import { Button, Icon, Text } from '@/ui';

import { Section } from '../Section';
import { describeLastSeen, getPlatformName, getWebUrl, listSources } from './sources';
import { useOpenListing } from './useOpenListing';

export const SourcesSection = memo(function SourcesSection(props: { sourceRefs: SourceRef[] }) {
  return (
    <Section title="Sources">
      <View className="gap-4">
        {listSources(props.sourceRefs).map((sourceRef) => (
          <Source key={`${sourceRef.platform}:${sourceRef.externalId}`} sourceRef={sourceRef} />
        ))}
        <View className="flex-row gap-2">
          <Icon name="information-circle-outline" size={16} color="muted" />
          <View className="flex-1 gap-2">
            <Text variant="caption" color="muted">
              {DISCLAIMER_SUMMARY}
            </Text>
            <Text variant="caption" color="muted">
              {DATA_CREDITS}
            </Text>
          </View>
        </View>
      </View>
    </Section>
  );
});

function Source({ sourceRef }: { sourceRef: SourceRef }) {
  const openListing = useOpenListing();
  const platformName = getPlatformName(sourceRef.platform);
  const url = getWebUrl(sourceRef);
  return (
    <View className="gap-2.5">
      <View accessible className="flex-row items-center gap-2.5">
        <Icon name="globe-outline" size={18} color="muted" />
        <Text variant="callout" className="flex-1">
          {platformName}
        </Text>
        <Text variant="footnote" color="muted">
          {describeLastSeen(sourceRef, new Date())}
        </Text>
      </View>
      {url !== null && (
        <Button
          label="Open original listing"
          aria-label={`Open original listing on ${platformName}`}
          variant="tinted"
          icon="open-outline"
          onPress={() => openListing(url)}
        />
      )}
    </View>
  );
}
