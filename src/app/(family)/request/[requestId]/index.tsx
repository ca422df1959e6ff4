export { RequestScreen as default } from '@/features/requests/components/request-screen';
