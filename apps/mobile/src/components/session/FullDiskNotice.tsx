import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement, ReactNode } from 'react';
import { Notice } from '@/components/ui';

export function FullDiskNotice({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Notice
      tone="danger"
      icon={HardDrive}
      title="Your session is not saved yet"
      text="Your phone’s storage is full. Keep the app open, free some space or go online, then try again."
      alert
    >
      {children}
    </Notice>
  );
}
