export { StackNavigator as default } from '@/components/layout/StackNavigator';

export const unstable_settings = { anchor: 'welcome' };
