import { readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';
import { z } from 'zod';

import type { ScoringRequest } from '../../functions/src/ports/Scorer';
import { createParsedField } from '../../src/domain/calls/fields';
import { parseTargetCharacters, parseTaskText } from '../../src/domain/input/freeText';
import { readLibraryContent } from '../library/readContent';
import { createReadingResolver } from './libraryReadings';

const id = z.union([z.string(), z.number()]);
const oneFile = z.tuple([z.string()]);
const terms = z.array(z.string());

const caseSchema = z.discriminatedUnion('type', [
  z.object({ id, type: z.literal('read_aloud'), files: oneFile, text: createParsedField(parseTaskText) }),
  z.object({
    id,
    type: z.literal('handwriting'),
    files: z.array(z.string()).min(1),
    targetChars: createParsedField(parseTargetCharacters),
  }),
  z.object({
    id,
    type: z.literal('book_reading'),
    files: oneFile,
    keyTerms: z.union([
      terms.transform((rangeTerms) => ({ rangeTerms, bookTerms: [] })),
      z.object({ rangeTerms: terms, bookTerms: terms }),
    ]),
  }),
]);

const resolveReadings = createReadingResolver(readLibraryContent());

/** Validates one entry of a cases file and reads its media. Relative paths resolve against `directory`. */
export async function loadCase(
  entry: unknown,
  directory: string,
): Promise<{ id: string | number; request: ScoringRequest }> {
  const result = caseSchema.safeParse(entry);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return { id: result.data.id, request: await createRequest(result.data, directory) };
}

async function createRequest(
  scoringCase: z.output<typeof caseSchema>,
  directory: string,
): Promise<ScoringRequest> {
  const readMedia = (file: string) => readFile(path.resolve(directory, file));
  const { type } = scoringCase;
  switch (type) {
    case 'read_aloud':
      return {
        type,
        audio: await readMedia(scoringCase.files[0]),
        text: scoringCase.text,
        pinyin: await resolveReadings(scoringCase.text),
      };
    case 'handwriting':
      return {
        type,
        photos: await Promise.all(scoringCase.files.map((file) => readMedia(file).then(convertPhoto))),
        targetChars: scoringCase.targetChars,
      };
    case 'book_reading':
      return { type, audio: await readMedia(scoringCase.files[0]), keyTerms: scoringCase.keyTerms };
  }
}

/** The scorer reads JPEG and PNG. A file that is no image at all is passed on for the scorer to refuse. */
async function convertPhoto(bytes: Buffer): Promise<Buffer> {
  const metadata = await sharp(bytes)
    .metadata()
    .catch(() => null);
  if (!metadata || metadata.format === 'jpeg' || metadata.format === 'png') return bytes;
  return sharp(bytes).autoOrient().png().toBuffer();
}
