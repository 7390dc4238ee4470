export const describeWithSpeechModel = process.env.SPEECH_MODEL_DIR ? describe : describe.skip;
