import AddPersonScreen from '../../screens/people/AddPersonScreen';
import PeopleScreen from '../../screens/people/PeopleScreen';
import PersonDetailScreen from '../../screens/people/PersonDetailScreen';
import type { RootScreens } from '../../types/navigation';

export const peopleScreens: RootScreens = {
  People: PeopleScreen,
  AddPerson: AddPersonScreen,
  PersonDetail: PersonDetailScreen,
};
