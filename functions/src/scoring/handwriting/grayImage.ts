/** One byte per pixel, row by row. */
export interface GrayImage {
  width: number;
  height: number;
  data: Uint8Array;
}

export function createImage(width: number, height: number): GrayImage {
  return { width, height, data: new Uint8Array(width * height) };
}

export function transposeImage({ width, height, data }: GrayImage): GrayImage {
  const output = createImage(height, width);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) output.data[x * height + y] = data[y * width + x]!;
  }
  return output;
}

/** Rotates clockwise by `degrees`, a non-negative multiple of 90. */
export function rotateImage(image: GrayImage, degrees: number): GrayImage {
  if (degrees === 0) return image;
  const output = transposeImage(image);
  for (let y = 0; y < output.height; y++) {
    output.data.subarray(y * output.width, (y + 1) * output.width).reverse();
  }
  return rotateImage(output, degrees - 90);
}

/** Shrinks the image to the maximum of each square block of `blockSize` pixels. */
export function poolMaximum({ width, height, data }: GrayImage, blockSize: number): GrayImage {
  const output = createImage(Math.ceil(width / blockSize), Math.ceil(height / blockSize));
  for (let y = 0; y < height; y++) {
    const rowOffset = ((y / blockSize) | 0) * output.width;
    for (let x = 0; x < width; x++) {
      const blockIndex = rowOffset + ((x / blockSize) | 0);
      const value = data[y * width + x]!;
      if (value > output.data[blockIndex]!) output.data[blockIndex] = value;
    }
  }
  return output;
}

// Each 3×3 filter is a pass along the rows (step 1) and a pass along the columns (step = width).

function dilateAlong(data: Uint8Array, width: number, step: number): Uint8Array {
  const output = data.slice();
  for (let rowStart = 0; rowStart + step < data.length; rowStart += width) {
    const rowEnd = rowStart + width - (step === 1 ? 1 : 0);
    for (let index = rowStart; index < rowEnd; index++) {
      if (data[index + step]! > output[index]!) output[index] = data[index + step]!;
      if (data[index]! > output[index + step]!) output[index + step] = data[index]!;
    }
  }
  return output;
}

function blurAlong(data: Uint8Array, width: number, step: number): Uint8Array {
  const output = data.slice();
  const rowMargin = step === 1 ? 0 : width;
  const columnMargin = step === 1 ? 1 : 0;
  for (let rowStart = rowMargin; rowStart < data.length - rowMargin; rowStart += width) {
    for (let index = rowStart + columnMargin; index < rowStart + width - columnMargin; index++) {
      output[index] = (data[index - step]! + 2 * data[index]! + data[index + step]! + 2) >> 2;
    }
  }
  return output;
}

function invertImage({ width, height, data }: GrayImage): GrayImage {
  const output = createImage(width, height);
  for (let index = 0; index < data.length; index++) output.data[index] = 255 - data[index]!;
  return output;
}

/** Replaces each pixel by the maximum within `radius` pixels. */
export function dilateImage(image: GrayImage, radius: number): GrayImage {
  if (radius === 0) return image;
  const { width, height, data } = image;
  return dilateImage(
    { width, height, data: dilateAlong(dilateAlong(data, width, 1), width, width) },
    radius - 1,
  );
}

export function erodeImage(image: GrayImage, radius: number): GrayImage {
  return invertImage(dilateImage(invertImage(image), radius));
}

export function blurImage({ width, height, data }: GrayImage): GrayImage {
  return { width, height, data: blurAlong(blurAlong(data, width, 1), width, width) };
}

/** Interpolates bilinearly. Coordinates outside the image take the nearest edge pixel. */
export function sampleImage({ width, height, data }: GrayImage, x: number, y: number): number {
  const clampedX = x < 0 ? 0 : x > width - 1 ? width - 1 : x;
  const clampedY = y < 0 ? 0 : y > height - 1 ? height - 1 : y;
  const weightX = clampedX - (clampedX | 0);
  const weightY = clampedY - (clampedY | 0);
  const index = (clampedY | 0) * width + (clampedX | 0);
  const stepX = weightX > 0 ? 1 : 0;
  const stepY = weightY > 0 ? width : 0;
  const upper = data[index]! * (1 - weightX) + data[index + stepX]! * weightX;
  const lower = data[index + stepY]! * (1 - weightX) + data[index + stepY + stepX]! * weightX;
  return upper * (1 - weightY) + lower * weightY;
}

/** Resizes by `scale`. Each pixel averages enough samples that thin strokes survive shrinking. */
export function scaleImage(image: GrayImage, scale: number): GrayImage {
  const output = createImage(
    Math.max(1, Math.round(image.width * scale)),
    Math.max(1, Math.round(image.height * scale)),
  );
  const sampleCount = Math.ceil(1 / scale);
  const stepX = image.width / (output.width * sampleCount);
  const stepY = image.height / (output.height * sampleCount);
  for (let y = 0; y < output.height; y++) {
    for (let x = 0; x < output.width; x++) {
      let sum = 0;
      for (let row = y * sampleCount; row < (y + 1) * sampleCount; row++) {
        for (let column = x * sampleCount; column < (x + 1) * sampleCount; column++) {
          sum += sampleImage(image, (column + 0.5) * stepX - 0.5, (row + 0.5) * stepY - 0.5);
        }
      }
      output.data[y * output.width + x] = sum / (sampleCount * sampleCount);
    }
  }
  return output;
}
