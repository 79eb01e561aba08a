import { useLocalSearchParams } from 'expo-router';

import { PropertyScreen } from '@/features/property';

export default function PropertyRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PropertyScreen propertyId={id} />;
}
