export { OutlineMap as PinMap } from './OutlineMap';
