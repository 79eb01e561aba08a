export { StackScreen as default } from '@/features/stack';
