export { SignInScreen as default } from '@/features/sign-in/components/sign-in-screen';
