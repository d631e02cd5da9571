export { CreateBoutiqueScreen as default } from '@/components/auth/CreateBoutiqueScreen';
