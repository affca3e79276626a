import { ImageManipulator } from 'expo-image-manipulator';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createFakeImageManipulator } from '@test/fakes/fakeImageManipulator';

import { expoDocumentRenderer } from './expoDocumentRenderer';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const PDF_URI = 'file:///cache/Print/1.pdf';

describe('captureImage', () => {
  it('captures the view as a JPEG at its own size', async () => {
    captureRef.mockResolvedValue('/cache/1.jpg');

    await expoDocumentRenderer.captureImage(17);

    expect(captureRef).toHaveBeenLastCalledWith(17, { format: 'jpg', quality: 0.95 });
  });

  it.each(['/cache/1.jpg', 'file:///cache/1.jpg'])('returns a URI for %s', async (location) => {
    captureRef.mockResolvedValue(location);

    expect(await expoDocumentRenderer.captureImage(17)).toBe('file:///cache/1.jpg');
  });
});

describe('encodePhoto', () => {
  it('returns base64 with a long edge of 1000 px', async () => {
    const { manipulate } = createFakeImageManipulator({ width: 1600, height: 1200 });
    ImageManipulator.manipulate.mockImplementation(manipulate);

    expect(await expoDocumentRenderer.encodePhoto('file:///1.jpg')).toBe('base64 of 1000x750');
  });
});

describe('renderPdf', () => {
  it('requests A4 with the margin method of the platform', async () => {
    printToFileAsync.mockResolvedValue({ uri: PDF_URI });

    await expoDocumentRenderer.renderPdf('<head></head>');

    const expectedOptions = Platform.select({
      ios: { html: '<head></head>', margins: { top: 40, right: 40, bottom: 40, left: 40 } },
      android: { html: '<head><style>@page{size:A4;margin:40pt}</style></head>', textZoom: 100 },
    });
    expect(printToFileAsync).toHaveBeenCalledWith({ width: 595, height: 842, ...expectedOptions });
  });
});

describe('printPdf', () => {
  it('prints the file', async () => {
    await expoDocumentRenderer.printPdf(PDF_URI);

    expect(printAsync).toHaveBeenCalledWith({ uri: PDF_URI });
  });

  it('resolves when the user closes the dialog', async () => {
    printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

    await expect(expoDocumentRenderer.printPdf(PDF_URI)).resolves.toBeUndefined();
  });

  it('rejects any other failure', async () => {
    printAsync.mockRejectedValueOnce(new Error('No print service'));

    await expect(expoDocumentRenderer.printPdf(PDF_URI)).rejects.toThrow('No print service');
  });
});
