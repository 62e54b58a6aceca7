export { MemberTabs as default } from '@/components/shell/MemberTabs';
