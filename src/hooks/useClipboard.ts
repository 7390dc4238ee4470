import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../components/ui/SnackbarProvider';
import { readClipboardText, writeClipboardText } from '../device/clipboard';
import { formatError } from '../i18n/format';

/** Clipboard operations that report their outcome in the snackbar. */
export function useClipboard() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();

  async function copyText(text: string, successMessage: string): Promise<void> {
    try {
      await writeClipboardText(text);
      showSnackbar(successMessage);
    } catch (error) {
      showSnackbar(formatError(error));
    }
  }

  /** Resolves to null when the clipboard is empty or access to it is denied. */
  async function pasteText(): Promise<string | null> {
    const text = await readClipboardText().catch(() => '');
    if (text.trim() !== '') return text;
    showSnackbar(t('join.pasteFailed'));
    return null;
  }

  return { copyText, pasteText };
}
