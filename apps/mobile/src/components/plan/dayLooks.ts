import type { DayStatus } from '@back-and-neck/domain';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { TextColor, Tone } from '@/components/ui';

export const DAY_LOOKS: Record<
  DayStatus,
  { label: string; icon: LucideIcon; tone: Tone; cell: string; color: TextColor }
> = {
  done: { label: 'Done', icon: Check, tone: 'success', cell: 'border-green/30 bg-mint', color: 'green' },
  missed: {
    label: 'Missed',
    icon: RotateCcw,
    tone: 'warning',
    cell: 'border-amber/40 bg-cream',
    color: 'amber',
  },
  today: { label: 'Today', icon: Play, tone: 'info', cell: 'border-navy bg-navy', color: 'white' },
  locked: { label: 'Locked', icon: Lock, tone: 'plain', cell: 'border-line bg-white', color: 'muted' },
};
