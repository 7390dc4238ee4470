const INVISIBLE_CHARACTERS = /[\p{Default_Ignorable_Code_Point}\p{Cf}]|(?![\t\n\r])\p{Cc}/gu;

/** Removes the control, zero-width and bidirectional characters that pasted text often contains. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Folds full-width forms to ASCII (NFKC), removes invisible characters and trims. */
export function normalizeTypedText(text: string): string {
  return removeInvisibleCharacters(text.normalize('NFKC')).trim();
}
