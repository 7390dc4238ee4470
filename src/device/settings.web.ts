/** A web page cannot open the browser's site settings, so the caller shows instructions. */
export async function openAppSettings(): Promise<boolean> {
  return false;
}
