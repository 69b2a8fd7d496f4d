export { default } from '../customer/inbox';
