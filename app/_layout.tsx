export { CrashScreen as ErrorBoundary } from '@/components/layout/CrashScreen';
export { RootNavigator as default } from '@/components/layout/RootNavigator';
