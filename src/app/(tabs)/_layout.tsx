export { RoleTabs as default } from '@/shell/role-tabs';
