import type { Page } from '@playwright/test';

import { listMareImages, type Mare } from '@/models/mare';
import { getImageFileNames } from '@/models/photos';
import { getPhotoPath } from '@/storage/keys';
import { FOAL_PATHS, MARE_IN_FOAL_PATHS } from '@/theme/horsePaths';
import { SEED_GENERATION } from '@dev/sampleData/seed';

interface Drawing {
  filePaths: string[];
  width: number;
  height: number;
  /** Empty for an ultrasound scan. */
  horsePaths: string[];
}

/** Runs in the page. Draws each picture and stores it where the preview's file store reads. */
async function storeDrawings(drawings: Drawing[]) {
  const openRequest = indexedDB.open('keyval-store');
  await new Promise((resolve) => (openRequest.onsuccess = resolve));

  for (const [index, { filePaths, width, height, horsePaths }] of drawings.entries()) {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d')!;
    const isScan = horsePaths.length === 0;
    const gradient = context.createLinearGradient(0, 0, 0, height);
    gradient.addColorStop(0, `hsl(${195 + (index % 5) * 8} 55% 68%)`);
    gradient.addColorStop(0.58, '#EEF0E2');
    gradient.addColorStop(0.6, `hsl(${70 + (index % 6) * 9} 35% 52%)`);
    gradient.addColorStop(1, '#3F5F2E');
    context.fillStyle = isScan ? '#050505' : gradient;
    context.fillRect(0, 0, width, height);
    context.setTransform(width / 480, 0, 0, width / 480, width * 0.1, height / 2 - width / 3);
    if (isScan) {
      context.fillStyle = '#8A8A8A';
      context.fill(
        new Path2D('M150 10H230L380 240Q190 380 0 240ZM145 180a45 40 0 1 0 90 0a45 40 0 1 0-90 0'),
        'evenodd',
      );
    }
    context.fillStyle = '#7B4A2D';
    for (const pathData of horsePaths) context.fill(new Path2D(pathData));

    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 });
    const transaction = openRequest.result.transaction('keyval', 'readwrite');
    for (const filePath of filePaths) transaction.objectStore('keyval').put(blob, filePath);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }
}

/** Generates a file for each image of the seeded `mare`, then reloads the open preview. */
export async function generatePhotoFiles(page: Page, mare: Mare) {
  const scans = mare.pregnancies.flatMap(({ photos }) =>
    photos.filter(({ kind }) => kind === 'ultrasound'),
  );
  const foals = mare.pregnancies.flatMap((pregnancy) => pregnancy.foals);
  const drawings = listMareImages(mare).map((image) => {
    const horsePaths = foals.some(({ photo }) => photo === image) ? FOAL_PATHS : MARE_IN_FOAL_PATHS;
    return {
      ...image,
      filePaths: getImageFileNames(image).map((fileName) =>
        getPhotoPath(SEED_GENERATION, fileName),
      ),
      horsePaths: scans.some((scan) => scan.image === image) ? [] : horsePaths,
    };
  });
  await page.evaluate(storeDrawings, drawings);
  await page.reload();
}
