export { AddChildScreen as default } from '@/features/children/components/add-child-screen';
