import '../global.css';
import '@/lib/parsing';
import { startCrashReports } from '@/lib/services/crash/crashReports';

export { AppShell as default } from '@/components/shell/AppShell';
export { CrashScreen as ErrorBoundary } from '@/components/account/CrashScreen';

startCrashReports();
