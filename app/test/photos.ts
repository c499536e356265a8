import { toRecordDraft } from '@/lib/records/recordDraft';
import { PHOTO_ENCODING, storePickedImage } from '@/services/images/pickedImage.service';

import { US_FORMAT } from './builders';
import { addTemporaryFile } from './fakeDevice';

/** Resolves to the name of a new unreferenced photo, or to undefined when it could not be stored. */
export async function pickPhoto(services, disk) {
  const { value } = await storePickedImage(services, addTemporaryFile(disk, [1, 2, 3]), PHOTO_ENCODING);
  return value;
}

export function buildNewDraft(record) {
  return toRecordDraft(record, undefined, US_FORMAT);
}

export function buildEditDraft(record) {
  return { ...buildNewDraft(record), storedRecord: record };
}
