export { WelcomeScreen as default } from '@/features/sign-in/components/welcome-screen';
