import { screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod/v3';

import { buildErrorResponse, NETWORK_ERROR, pressButtons, renderScreen } from '../../../test';
import { addPhotos, createFakeMedia, createUploadHandler } from '../../../test/fakeMedia';
import { FormScreen, useAppForm } from '../../components/forms';
import { Button, Text } from '../../components/ui';
import { buildPhotosSchema, getUploadIds, PhotoField, useDocumentUpload } from '.';
import { compressImage } from './compressImage';

const MEGABYTE = 2 ** 20;
const schema = z.object({ photos: buildPhotosSchema().transform(getUploadIds) });
const pickTwoImages = async () => ['file:///first.jpg', 'file:///second.jpg'];
const createPendingPromise = () => new Promise(() => {});

function renderWithMedia(component, { media, handleUpload = createUploadHandler() }) {
  const services = { media: createFakeMedia(media) };
  return renderScreen('Upload', { component, services, api: { 'POST /uploads': handleUpload } });
}

function renderPhotoForm(options = {}) {
  const onSubmit = jest.fn();
  function PhotoScreen() {
    const { form } = useAppForm({ schema, defaultValues: { photos: [] }, draftName: 'photos' });
    return (
      <FormScreen title="Sell" form={form} submitLabel="Send" onSubmit={onSubmit}>
        <PhotoField name="photos" label="Photos" purpose="product_photo" maxCount={2} hasCover />
      </FormScreen>
    );
  }
  return { onSubmit, ...renderWithMedia(PhotoScreen, options) };
}

function DocumentScreen() {
  const { pickDocument, retryUpload, status, errorMessage } = useDocumentUpload({ onUploaded: () => {} });
  return (
    <>
      <Button label="Choose" onPress={pickDocument} />
      <Button label="Retry" onPress={retryUpload} />
      <Text>{errorMessage ?? status}</Text>
    </>
  );
}

describe('compressImage', () => {
  async function getEncodedWidths(size, sizesBytes = [MEGABYTE]) {
    const encodeJpeg = jest.fn(async () => ({ uri: 'file:///out.jpg', sizeBytes: sizesBytes.shift() }));
    await compressImage(createFakeMedia({ measureImage: async () => size, encodeJpeg }), 'file:///in.heic', MEGABYTE);
    return encodeJpeg.mock.calls.map(([, { width }]) => width);
  }

  test.each([
    ['a 48-megapixel photo', { width: 8000, height: 6000 }, 1600],
    ['a long screenshot', { width: 1080, height: 9000 }, 1080],
    ['a small photo', { width: 640, height: 480 }, 640],
  ])('chooses a legible width for %s', async (_, size, expectedWidth) => {
    expect(await getEncodedWidths(size)).toEqual([expectedWidth]);
  });

  test('lowers the quality and then the width until the file fits', async () => {
    const sizesBytes = [3 * MEGABYTE, MEGABYTE + 1, MEGABYTE];

    expect(await getEncodedWidths({ width: 1000, height: 9000 }, sizesBytes)).toEqual([1000, 1000, 700]);
  });
});

describe('PhotoField', () => {
  test('submits the chosen cover first', async () => {
    const { user, onSubmit } = renderPhotoForm({ media: { pickImages: pickTwoImages } });
    await addPhotos(user, 'Photos');

    await pressButtons(user, 'Photos 2, uploaded', 'Use as cover', 'Send');

    expect(onSubmit).toHaveBeenCalledWith({ photos: ['upload-2', 'upload-1'] });
  });

  test('omits a removed photo', async () => {
    const { user, onSubmit } = renderPhotoForm({ media: { pickImages: pickTwoImages } });
    await addPhotos(user, 'Photos');
    await screen.findByRole('button', { name: 'Photos 2, uploaded' });

    await pressButtons(user, 'Remove Photos 1', 'Send');

    expect(onSubmit).toHaveBeenCalledWith({ photos: ['upload-2'] });
  });

  test('refuses submission during an upload', async () => {
    const { user } = renderPhotoForm({ handleUpload: createPendingPromise });

    await pressButtons(user, 'Add photo: Photos', 'Choose from gallery', 'Send');

    expect(await screen.findByText('Wait for every photo to upload, or remove it.')).toBeOnTheScreen();
  });

  test('retries a failed upload', async () => {
    const { user } = renderPhotoForm({
      handleUpload: jest.fn(createUploadHandler()).mockReturnValueOnce(NETWORK_ERROR),
    });

    await pressButtons(user, 'Add photo: Photos', 'Choose from gallery', 'Photos 1, failed. Retry');

    expect(await screen.findByRole('button', { name: 'Photos 1, uploaded' })).toBeOnTheScreen();
  });

  test('says that a photo is unreadable when it cannot be decoded', async () => {
    const { user } = renderPhotoForm({ media: { measureImage: () => Promise.reject(new Error('decoding failed')) } });

    await pressButtons(user, 'Add photo: Photos', 'Choose from gallery');

    expect(await screen.findByText(/We couldn’t read that photo/)).toBeOnTheScreen();
  });

  test('offers no retry for a photo that the server refuses', async () => {
    const { user } = renderPhotoForm({ handleUpload: buildErrorResponse(422, 'too_many_pixels') });

    await pressButtons(user, 'Add photo: Photos', 'Choose from gallery');

    await screen.findByText(/That photo is too large/);
    expect(screen.queryByRole('button', { name: /Retry/ })).toBeNull();
  });

  test('downscales an uncompressed photo in the viewer', async () => {
    const { user } = renderPhotoForm();
    await addPhotos(user, 'Photos');

    await pressButtons(user, 'Photos 1, uploaded', 'View photo');

    expect(screen.getAllByLabelText('Photo 1').at(-1)).toHaveProp('allowDownscaling', true);
  });

  test('links to the settings when the camera permission is denied', async () => {
    const { user, services } = renderPhotoForm({ media: { requestPermission: async () => false } });

    await pressButtons(user, 'Add photo: Photos', 'Take a photo', 'Open settings');

    expect(screen.getByText(/can’t use your camera/)).toBeOnTheScreen();
    expect(services.links.openSettings).toHaveBeenCalled();
  });

  test('resumes an interrupted upload after a restart', async () => {
    const { user, unmount } = renderPhotoForm({ handleUpload: createPendingPromise });
    await pressButtons(user, 'Add photo: Photos', 'Choose from gallery');
    await screen.findByRole('button', { name: 'Photos 1, uploading' });
    unmount();

    renderPhotoForm();

    expect(await screen.findByRole('button', { name: 'Photos 1, uploaded' })).toBeOnTheScreen();
  });

  test('recovers a photo that was taken while the process was ended', async () => {
    const { user, unmount } = renderPhotoForm({ media: { pickImages: createPendingPromise } });
    await pressButtons(user, 'Add photo: Photos', 'Take a photo');
    unmount();

    renderPhotoForm({ media: { getPendingImages: async () => ['file:///camera.jpg'] } });

    expect(await screen.findByRole('button', { name: 'Photos 1, uploaded' })).toBeOnTheScreen();
  });

  test('opens the viewer, which moves between the photos', async () => {
    const { user } = renderPhotoForm({ media: { pickImages: pickTwoImages } });
    await addPhotos(user, 'Photos');

    await pressButtons(user, 'Photos 1, uploaded', 'View photo', 'Next photo');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });
});

describe('useDocumentUpload', () => {
  test('refuses a 6 MB file without sending it', async () => {
    const pickDocument = async () => ({ uri: 'file:///cv.pdf', name: 'cv.pdf', sizeBytes: 6 * MEGABYTE });
    const { user, getRequests } = renderWithMedia(DocumentScreen, { media: { pickDocument } });

    await pressButtons(user, 'Choose');

    expect(await screen.findByText('That file is over 5 MB. Choose a smaller PDF or DOCX.')).toBeOnTheScreen();
    expect(getRequests('POST /uploads')).toEqual([]);
  });

  test('names the accepted types when the server refuses the content', async () => {
    const handleUpload = buildErrorResponse(422, 'unsupported_document_type');
    const { user } = renderWithMedia(DocumentScreen, { handleUpload });

    await pressButtons(user, 'Choose');

    expect(await screen.findByText('Save your CV as PDF or DOCX.')).toBeOnTheScreen();
  });

  test('sends the same file again on retry', async () => {
    const { user, getRequests } = renderWithMedia(DocumentScreen, { handleUpload: NETWORK_ERROR });
    await pressButtons(user, 'Choose');
    await screen.findByText(/We couldn’t reach Ojaiki/);

    await pressButtons(user, 'Retry');

    await waitFor(() => expect(getRequests('POST /uploads')).toHaveLength(2));
  });
});
