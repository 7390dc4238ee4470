import { parse } from 'protobufjs';
import { z } from 'zod';

/** onnxruntime-node does not expose `metadata_props`, so that one field of onnx.proto is decoded here. */
const modelProto = parse(`
  syntax = "proto3";
  message ModelProto { map<string, string> metadata_props = 14; }
`).root.lookupType('ModelProto');

const integerField = z.string().transform(Number).pipe(z.int());
const vectorField = z.string().transform((text) => Float32Array.from(text.split(','), Number));

const metadataSchema = z.object({
  lfr_window_size: integerField,
  lfr_window_shift: integerField,
  neg_mean: vectorField,
  inv_stddev: vectorField,
  lang_zh: integerField,
  without_itn: integerField,
  /** "0" means that the model expects samples in 16-bit range. */
  normalize_samples: z.literal('0'),
});

export type ModelMetadata = z.output<typeof metadataSchema>;

export function parseModelMetadata(modelBytes: Uint8Array): ModelMetadata {
  return metadataSchema.parse(modelProto.toObject(modelProto.decode(modelBytes)).metadataProps);
}
