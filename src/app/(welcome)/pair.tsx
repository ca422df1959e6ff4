export { PairScreen as default } from '@/features/pairing/components/pair-screen';
