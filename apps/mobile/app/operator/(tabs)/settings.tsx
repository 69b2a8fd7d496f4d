export { default } from '../../settings';
