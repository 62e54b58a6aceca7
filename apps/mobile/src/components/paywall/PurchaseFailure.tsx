import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Notice } from '@/components/ui';
import { ScrollArea } from '@/components/ui/ScrollArea';

/** It sits above a pinned button, which large text must not push off the screen. */
export function PurchaseFailure({ text }: { text: string | undefined }): ReactElement | null {
  if (!text) return null;
  return (
    <View className="max-h-32">
      <ScrollArea>
        <Notice tone="danger" text={text} alert />
      </ScrollArea>
    </View>
  );
}
