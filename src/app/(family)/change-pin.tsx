export { PinChangeScreen as default } from '@/features/lock/components/pin-change-screen';
