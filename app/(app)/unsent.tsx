export { UnsentScreen as default } from '@/components/sync/UnsentScreen';
