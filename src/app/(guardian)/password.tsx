export { PasswordScreen as default } from '@/features/sign-in/components/password-screen';
