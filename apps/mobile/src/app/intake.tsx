export { IntakeScreen as default } from '@/components/intake/IntakeScreen';
