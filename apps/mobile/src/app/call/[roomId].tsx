export { CallScreen as default } from '@/components/call/CallScreen';
