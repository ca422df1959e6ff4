export { JoinScreen as default } from '@/features/guardians/components/join-screen';
