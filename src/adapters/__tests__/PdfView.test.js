import { fireEvent, render, screen } from '@testing-library/react-native';
import PdfView from '../PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

const URI = 'file:///documents/media/permit.pdf';

test('opens the local file without trusting every certificate', () => {
  render(<PdfView uri={URI} />);

  expect(screen.root.props).toMatchObject({ source: { uri: URI }, trustAllCerts: false });
});

test('reports a file that cannot be read', () => {
  const onError = jest.fn();
  render(<PdfView uri={URI} onError={onError} />);

  fireEvent(screen.root, 'error', new Error('File not in PDF format or corrupted'));

  expect(onError).toHaveBeenCalled();
});
