export { StatementScreen as default } from '@/features/statement/components/statement-screen';
