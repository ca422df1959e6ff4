export { GuardianPinScreen as default } from '@/features/sign-in/components/guardian-pin-screen';
