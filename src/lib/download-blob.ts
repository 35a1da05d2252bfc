// Long enough for the browser to have started reading the blob.
const KEEP_ADDRESS_MS = 60_000;

/** How the web build saves a file. Only `.web` files may import it. */
export function downloadBlob(name: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}
