import '../global.css';

export { AppShell as default } from '@/components/shell/AppShell';
