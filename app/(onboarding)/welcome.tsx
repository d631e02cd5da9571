export { NotFoundScreen as default } from '@/components/layout/UnavailableScreen';
