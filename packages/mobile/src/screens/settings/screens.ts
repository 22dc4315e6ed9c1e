import { DeleteAccountScreen } from './DeleteAccountScreen';
import { LicencesScreen } from './LicencesScreen';
import { ProfileEditorScreen } from './ProfileEditorScreen';

export const settingsScreens = {
  DeleteAccount: DeleteAccountScreen,
  Licences: LicencesScreen,
  ProfileEditor: ProfileEditorScreen,
};
