export { ReviewScreen as default } from '@/features/tasks/components/review-screen';
