export async function readLocalFile(localUri: string): Promise<ArrayBuffer> {
  return (await fetch(localUri)).arrayBuffer();
}
