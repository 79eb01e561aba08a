export { ListsScreen } from './ListsScreen';
