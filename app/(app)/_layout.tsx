export { MemberNavigator as default } from '@/components/layout/MemberNavigator';

export const unstable_settings = { anchor: '(tabs)' };
