export { MyPhonesScreen as default } from '@/features/settings/components/my-phones-screen';
