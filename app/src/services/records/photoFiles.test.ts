import { buildRecord } from '@test/builders';
import { addTemporaryFile, createFakeDisk, openFakeServices } from '@test/fakeDevice';
import { buildEditDraft, buildNewDraft, pickPhoto } from '@test/photos';
import fc from 'fast-check';

import { listRecordImages } from '@/lib/images/imageNames';
import { createUndecoratedPhoto } from '@/lib/records/recordPhoto';

import { createImageFromTemporaryFile, discardImages } from '../images/image.service';
import { PHOTO_ENCODING, storePendingImage } from '../images/pickedImage.service';
import { readDayRecords } from './day.service';
import {
  discardStoredDraft,
  readRestorableDraft,
  saveDraftRecord,
  storeDraft,
  storeDraftPhoto,
} from './draft.service';
import { deleteRecord, saveRecord } from './record.service';

const DATES = ['2027-01-12', '2027-01-13'];

/** Makes the service calls that the screens make for each user action. `choice` selects among the targets. */
class SimulatedApp {
  disk = createFakeDisk();
  pendingUri = null;

  async start() {
    const { pendingUri } = this;
    this.services = openFakeServices(this.disk, {
      imagePicker: { getPendingImageUri: async () => pendingUri },
    });
    this.pendingUri = null;
    this.undoableRecords = [];
    this.draft = readRestorableDraft(this.services.store);
    if (this.draft === null) return;
    const pending = await storePendingImage(this.services, PHOTO_ENCODING);
    if (pending?.ok) this.changePhoto(createUndecoratedPhoto(pending.value));
  }

  listRecords() {
    return DATES.flatMap((date) => readDayRecords(this.services.store, date));
  }

  listNeededImages() {
    const owners = [...this.listRecords(), ...this.undoableRecords, ...(this.draft ? [this.draft] : [])];
    return [...new Set(owners.flatMap(listRecordImages))].sort();
  }

  openForm(choice) {
    const record = this.listRecords()[choice];
    this.draft ??= record ? buildEditDraft(record) : buildNewDraft(buildRecord());
  }

  changePhoto(photo) {
    storeDraftPhoto(this.services, this.draft, photo);
    this.draft = { ...this.draft, ...photo };
  }

  async replacePhoto(choice) {
    this.openForm(choice);
    storeDraft(this.services.store, this.draft);
    const photoUri = await pickPhoto(this.services, this.disk);
    if (photoUri) this.changePhoto(createUndecoratedPhoto(photoUri));
  }

  async takePhotoAcrossKill(choice) {
    this.openForm(choice);
    storeDraft(this.services.store, this.draft);
    this.pendingUri = addTemporaryFile(this.disk, [4]);
    await this.start();
  }

  async decoratePhoto(choice) {
    this.openForm(choice);
    if (this.draft.photoUri === null) return;
    const capturedUri = addTemporaryFile(this.disk, [5]);
    const decoratedPhotoUri = await createImageFromTemporaryFile(this.services, 'jpg', capturedUri);
    this.changePhoto({ photoUri: this.draft.photoUri, decoratedPhotoUri });
  }

  removeDecoration(choice) {
    this.openForm(choice);
    this.changePhoto(createUndecoratedPhoto(this.draft.photoUri));
  }

  removePhoto(choice) {
    this.openForm(choice);
    this.changePhoto(createUndecoratedPhoto(null));
  }

  saveForm(choice) {
    this.openForm(choice);
    const { id, photoUri, decoratedPhotoUri, storedRecord } = this.draft;
    const record = buildRecord({ id, photoUri, decoratedPhotoUri, localDate: DATES[choice % DATES.length] });
    saveDraftRecord(this.services, record, storedRecord);
    this.closeForm();
  }

  closeForm() {
    this.draft = null;
    discardStoredDraft(this.services);
  }

  deleteRecord(choice) {
    const record = this.draft ? this.draft.storedRecord : this.listRecords()[choice];
    if (!record) return;
    deleteRecord(this.services.store, record);
    this.undoableRecords.push(record);
    this.closeForm();
  }

  undoDelete(choice) {
    const [record] = this.undoableRecords.splice(choice % 2, 1);
    if (!record) return;
    saveRecord(this.services.store, record);
    discardImages(this.services, listRecordImages(record));
  }

  expireUndo() {
    discardImages(this.services, this.undoableRecords.splice(0, 1).flatMap(listRecordImages));
  }
}

/** `replacePhoto` and `saveForm` repeat, so that most sequences store several records with photos. */
const actionArbitrary = fc.constantFrom(
  ...[
    'replacePhoto',
    'replacePhoto',
    'takePhotoAcrossKill',
    'decoratePhoto',
    'removeDecoration',
    'removePhoto',
  ],
  ...['saveForm', 'saveForm', 'saveForm', 'closeForm', 'deleteRecord', 'undoDelete', 'expireUndo', 'start'],
);

function createStepsArbitrary(faultArbitrary) {
  const stepArbitrary = fc.record({ action: actionArbitrary, choice: fc.nat(3), fault: faultArbitrary });
  return fc.array(stepArbitrary, { maxLength: 60, size: 'max' });
}

async function runStep(app, { action, choice, fault }) {
  if (fault?.kind === 'writeError') app.disk.failWrite(fault.writeOffset);
  else if (fault) app.disk.failWritesFrom(fault.writeOffset);
  try {
    await app[action](choice);
  } catch (error) {
    if (!error.message.startsWith('Injected failure')) throw error;
  }
  app.disk.clearFaults();
  if (fault?.kind === 'kill') await app.start();
}

function expectNoMissingOrLeftoverFile(app) {
  expect([...app.disk.documents.keys()].sort()).toEqual(app.listNeededImages());
  expect(app.disk.temporaryFiles.size).toBe(0);
}

function assertAfterEveryStep(faultArbitrary, checkApp) {
  return fc.assert(
    fc.asyncProperty(createStepsArbitrary(faultArbitrary), async (steps) => {
      const app = new SimulatedApp();
      await app.start();
      for (const step of steps) {
        await runStep(app, step);
        checkApp(app, step);
      }
    }),
  );
}

const anyFault = fc.option(
  fc.record({ kind: fc.constantFrom('kill', 'fullDisk', 'writeError'), writeOffset: fc.nat(10) }),
  { freq: 2 },
);

test('without faults, the stored files are exactly those in use', () =>
  assertAfterEveryStep(fc.constant(null), expectNoMissingOrLeftoverFile));

test('after a kill at any write, the stored files are exactly those in use', () =>
  assertAfterEveryStep(anyFault, (app, { fault }) => {
    if (fault?.kind === 'kill') expectNoMissingOrLeftoverFile(app);
  }));

test('no fault leaves a record, a form or an Undo with a missing file', () =>
  assertAfterEveryStep(anyFault, (app) => {
    expect(app.listNeededImages().filter((name) => !app.disk.documents.has(name))).toEqual([]);
  }));

test('no fault restores a form that would duplicate a saved record or resurrect a deleted one', () =>
  assertAfterEveryStep(anyFault, (app) => {
    if (app.draft === null) return;
    const { id, storedRecord } = app.draft;
    expect(app.listRecords().filter((record) => record.id === id)).toEqual(
      storedRecord ? [storedRecord] : [],
    );
  }));
