// The platform's pickers.

export interface PickedPhoto {
  uri: string;
  /** The value to append to a FormData for the upload. */
  formPart: Blob | { uri: string; name: string; type: string };
}

export interface PhotoPicker {
  /** Returns null if the user cancels. Rejects if the picker fails. */
  pickPhoto(): Promise<PickedPhoto | null>;
}

/** The picker is open, above the screen, for as long as it is mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
