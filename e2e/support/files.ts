/** Presses the button that opens the file picker, and picks a file with `contents`. */
export async function pickFile(device, buttonName, name, contents) {
  const [chooser] = await Promise.all([device.page.waitForEvent('filechooser'), device.pressButton(buttonName)]);
  await chooser.setFiles({name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents)});
}

/** Presses the button that opens the share sheet, and returns the file, which the preview downloads. */
export async function shareFile(device, buttonName) {
  const [download] = await Promise.all([device.page.waitForEvent('download'), device.pressButton(buttonName)]);
  return download;
}
