export { ScreenStack as default } from '@/shell/screen-stack';
