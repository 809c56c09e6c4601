export type PhotoSource = 'camera' | 'library';

export type PhotoPickerResult =
  | { status: 'picked'; bytes: Uint8Array }
  | { status: 'canceled' | 'permissionDenied' | 'cameraUnavailable' };

export interface PhotoPicker {
  /** A picked photo is a JPEG that was resized on the phone to about 60 KB. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickerResult>;
}
