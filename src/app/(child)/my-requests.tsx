export { MyRequestsScreen as default } from '@/features/requests/components/my-requests-screen';
