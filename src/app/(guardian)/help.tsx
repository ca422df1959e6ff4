export { HelpScreen as default } from '@/features/settings/components/help-screen';
