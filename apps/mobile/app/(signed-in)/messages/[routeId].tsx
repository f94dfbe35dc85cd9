export { MessagesScreen as default } from '../../../src/features/messages/screen/MessagesScreen';
