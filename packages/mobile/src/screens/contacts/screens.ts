import { ContactsSetupScreen } from './ContactsSetupScreen';
import { ContactEditorScreen } from './ContactEditorScreen';

export const contactScreens = {
  ContactsSetup: ContactsSetupScreen,
  ContactEditor: ContactEditorScreen,
};
