import '../../tests/native/mocks/install';

import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {createExporter} from '~services/exporter';

import {fileSystem} from './fileSystem';
import {pdfRenderer} from './pdfRenderer';
import {DIRECTORIES, disk} from '../../tests/native/mocks/disk';
import {pdfConverter} from '../../tests/native/mocks/htmlToPdf';
import {describeOnPlatform} from '../../tests/native/platformTests';

const html = '<style>@page {size: A4; margin: 14mm}</style><p>كشف حساب</p>';
const outputPath = `${fileSystem.exportDirectory}/statement.pdf`;

const getConversionRequest = async () => {
  await pdfRenderer.renderPdf({html, outputPath});
  return pdfConverter.requests[0];
};

test('loadFontUrl resolves a data URL of the bundled font', async () => {
  const fontPath = join(__dirname, '../../assets/fonts/IBMPlexSansArabic-Bold.ttf');

  expect(await pdfRenderer.loadFontUrl('IBMPlexSansArabic-Bold')).toBe(
    `data:font/ttf;base64,${readFileSync(fontPath, 'base64')}`,
  );
});

test('renderPdf writes the document to outputPath', async () => {
  await pdfRenderer.renderPdf({html, outputPath});

  expect(disk.files.get(outputPath).toString()).toContain(html);
});

test('renderPdf leaves no other copy', async () => {
  await pdfRenderer.renderPdf({html, outputPath});

  expect([...disk.files.keys()]).toEqual([outputPath]);
});

test('renderPdf requests A4 in points', async () => {
  expect(await getConversionRequest()).toMatchObject({width: 595, height: 842});
});

test('renderPdf enables printing of background colors', async () => {
  expect((await getConversionRequest()).html).toContain('-webkit-print-color-adjust: exact');
});

test('renderPdf completes two concurrent requests', async () => {
  const secondPath = `${fileSystem.exportDirectory}/receipt.pdf`;
  await Promise.all([
    pdfRenderer.renderPdf({html, outputPath}),
    pdfRenderer.renderPdf({html, outputPath: secondPath}),
  ]);

  expect([...disk.files.keys()]).toEqual([outputPath, secondPath]);
});

test('deleteExports deletes the file of a conversion whose process was killed', async () => {
  disk.files.set(`${DIRECTORIES.temporary}/midmak-render4821.pdf`, Buffer.from(html));

  await createExporter({fileSystem, pdfRenderer}).deleteExports();

  expect([...disk.files.keys()]).toEqual([]);
});

describe('when the disk is full', () => {
  beforeEach(() => {
    disk.isFull = true;
  });

  test('renderPdf rejects', async () => {
    await expect(pdfRenderer.renderPdf({html, outputPath})).rejects.toThrow();
  });

  test('renderPdf leaves no temporary file', async () => {
    await Promise.allSettled([pdfRenderer.renderPdf({html, outputPath})]);

    expect([...disk.files.keys()]).toEqual([]);
  });

  test('renderPdf succeeds once space is available again', async () => {
    await Promise.allSettled([pdfRenderer.renderPdf({html, outputPath})]);
    disk.isFull = false;
    await pdfRenderer.renderPdf({html, outputPath});

    expect(disk.files.has(outputPath)).toBe(true);
  });
});

describeOnPlatform('ios', () => {
  describe('when the page does not load', () => {
    let finishPageLoad;
    let firstResult;

    beforeEach(async () => {
      jest.useFakeTimers();
      pdfConverter.pageLoad = new Promise(resolve => {
        finishPageLoad = resolve;
      });
      firstResult = pdfRenderer.renderPdf({html, outputPath}).catch(error => error);
      await jest.advanceTimersByTimeAsync(35_000);
    });

    test('renderPdf rejects after the timeout', async () => {
      expect((await firstResult).message).toContain('did not settle');
    });

    test('the next renderPdf succeeds', async () => {
      pdfConverter.pageLoad = null;
      await pdfRenderer.renderPdf({html, outputPath});

      expect(disk.files.has(outputPath)).toBe(true);
    });

    test('a conversion that finishes later leaves no file', async () => {
      finishPageLoad();
      await jest.advanceTimersByTimeAsync(0);

      expect([...disk.files.keys()]).toEqual([]);
    });
  });

  test('renderPdf replaces the @page margin with padding', async () => {
    expect(await getConversionRequest()).toMatchObject({
      padding: 40,
      html: expect.stringMatching(/@page \{margin: 0\}<\/style>$/),
    });
  });

  test('renderPdf requests a white page', async () => {
    expect((await getConversionRequest()).bgColor).toBe('#FFFFFF');
  });
});

describeOnPlatform('android', () => {
  test('renderPdf keeps the @page rule of the document', async () => {
    expect((await getConversionRequest()).html.match(/@page [^}]*\}/g)).toEqual([
      '@page {size: A4; margin: 14mm}',
    ]);
  });
});
