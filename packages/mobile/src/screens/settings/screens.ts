import { ProfileEditorScreen } from './ProfileEditorScreen';

export const settingsScreens = {
  ProfileEditor: ProfileEditorScreen,
};
