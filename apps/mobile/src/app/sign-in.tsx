export { SignInScreen as default } from '@/components/entry/SignInScreen';
