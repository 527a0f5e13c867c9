import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PhotoGallery } from './PhotoGallery';
import { createPhotoFiles } from '../../test/photoFiles';
import { renderScreen } from '../../test/renderScreen';

const renderGallery = (files, options) =>
  renderScreen(() => <PhotoGallery photoIds={['first', 'second']} />, {
    device: { photoFiles: createPhotoFiles(files) },
    ...options,
  });

async function openFirstPhoto() {
  await renderGallery({ first: 'a', second: 'b' });
  fireEvent.press(await screen.findByRole('button', { name: 'Photo 1 of 2' }));
  await screen.findByRole('img', { name: 'Photo 1 of 2' });
}

it('downloads the thumbnail of a photo that is not on this phone', async () => {
  const mockServer = (server) =>
    server.onGet('/photos/second', { params: { size: 'thumbnail' } }).reply(200, [1]);

  await renderGallery({ first: 'a' }, { mockServer });

  expect(await screen.findByTestId('photo-second')).toHaveProp('source', {
    uri: 'file:///photos/second-thumbnail.jpg',
  });
});

it('offers a retry for a photo that cannot be downloaded', async () => {
  await renderGallery({ first: 'a' }, { isOnline: false });

  fireEvent.press(await screen.findByRole('button', { name: 'Photo 2 of 2' }));

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('shows the next photo with the button', async () => {
  await openFirstPhoto();

  fireEvent.press(screen.getByRole('button', { name: 'Next photo' }));

  expect(await screen.findByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

it('shows the next photo after a swipe to the left', async () => {
  await openFirstPhoto();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('photo-pan'), [{ translationX: -120 }]),
  );

  expect(await screen.findByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});
