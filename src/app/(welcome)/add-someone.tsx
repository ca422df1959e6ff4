export { AddSomeoneScreen as default } from '@/features/people/components/add-someone-screen';
