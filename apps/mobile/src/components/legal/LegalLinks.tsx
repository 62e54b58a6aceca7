import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui';

export function LegalLinks(): ReactElement {
  return (
    <View className="flex-row flex-wrap justify-center">
      <Button label="Terms of use" variant="quiet" onPress={() => router.push('/terms')} />
      <Button label="Privacy" variant="quiet" onPress={() => router.push('/privacy')} />
    </View>
  );
}
