export function pickFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      onchange: () => resolve(input.files[0]),
      oncancel: () => resolve(null),
    });
    input.click();
  });
}

/** A download stands in for the share sheet. */
export async function shareFile({ name, mimeType, text }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
