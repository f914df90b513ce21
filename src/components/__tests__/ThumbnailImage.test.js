import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { buildJob, buildProof } from '../../../test/builders';
import { renderJobDetail } from '../../../test/renderApp';

afterEach(() => jest.useRealTimers());

test('loads a thumbnail again after a failure', async () => {
  await renderJobDetail(buildJob({ status: 'loaded', proofs: [buildProof()] }));
  const failedImage = await waitFor(() => screen.UNSAFE_getByType(Image));
  jest.useFakeTimers();
  await act(async () => failedImage.props.onError());

  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(screen.UNSAFE_getByType(Image) === failedImage).toBe(false);
});
