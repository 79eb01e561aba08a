export { StackScreen } from './StackScreen';
