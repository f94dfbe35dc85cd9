export { PeopleScreen as default } from '../../../src/features/people/screen/PeopleScreen';
