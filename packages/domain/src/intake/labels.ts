import type { PainDuration, PainLocation, PainTrigger } from './answers';

export const LOCATION_LABELS: Record<PainLocation, string> = {
  low_back: 'Lower back',
  neck: 'Neck',
  both: 'Lower back and neck',
};

export const DURATION_LABELS: Record<PainDuration, string> = {
  lt6w: 'Under 6 weeks',
  '6to12w': '6–12 weeks',
  gt12w: 'Over 12 weeks',
};

export const TRIGGER_LABELS: Record<PainTrigger, string> = {
  sitting: 'Sitting',
  bending: 'Bending',
  morning_stiffness: 'Morning stiffness',
  standing: 'Standing',
};
