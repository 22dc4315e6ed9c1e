// The field that adds a note to a hazard. A draft outlives the sheet.

import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CarFront from 'lucide-react-native/icons/car-front';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../../components/controls/IconButton';
import { TextField } from '../../../components/controls/TextField';
import { Notice } from '../../../components/feedback/Notice';
import { Column } from '../../../components/layout/Column';
import { AppText } from '../../../components/text/AppText';
import { useServices } from '../../../context/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { fieldLimits } from '../../../services/api/generated/fieldLimits';
import { buildNoteWrite } from '../../../services/api/hazards';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/metrics';
import { useIsOperatingVehicle } from './useIsOperatingVehicle';

const { maxLength } = fieldLimits.HazardNoteRequest.text;

export function NoteComposer({ hazardId }: { hazardId: string }) {
  const { drive, offlineQueue } = useServices();
  const isOperatingVehicle = useIsOperatingVehicle();
  const draft = useStore(
    drive.noteDraftStore,
    drafts => drafts[hazardId] ?? ''
  );
  const setDraft = (text: string) =>
    drive.noteDraftStore.setState({ [hazardId]: text });
  const { mutate: sendNote, isPending } = useAction(async (text: string) => {
    await offlineQueue.submitWrite(buildNoteWrite(hazardId, text));
    setDraft('');
  });
  const canSend = draft.trim() !== '' && !isPending;

  function handleSend() {
    if (!canSend) return;
    Keyboard.dismiss();
    sendNote(draft.trim());
  }

  if (isOperatingVehicle) {
    return <Notice icon={CarFront} title="Add a note when you’ve stopped" />;
  }
  return (
    <TextField
      label="Add a note"
      isLabelHidden
      placeholder="Add a note"
      icon={draft ? undefined : MessageSquarePlus}
      value={draft}
      maxLength={maxLength}
      readOnly={isPending}
      multiline
      maxFontSizeMultiplier={1.5}
      numberOfLines={draft ? 3 : 1}
      enterKeyHint="send"
      submitBehavior="blurAndSubmit"
      style={styles.input}
      onChangeText={setDraft}
      onSubmitEditing={handleSend}
      accessory={
        <Column align="center" style={draft !== '' && styles.draftAccessory}>
          {draft !== '' && (
            <IconButton
              icon={ArrowUp}
              label="Send note"
              variant="secondary"
              size={34}
              isDisabled={!canSend}
              onPress={handleSend}
            />
          )}
          <AppText
            variant="detail"
            color="textSecondary"
            isTabular
            maxFontSizeMultiplier={1.3}
          >
            {draft.length}/{maxLength}
          </AppText>
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_SIZE },
  draftAccessory: { marginHorizontal: -spacing.xs, paddingBottom: spacing.xs },
});
