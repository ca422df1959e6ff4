export { exportWebApp as default } from '../../dev/web-app';
